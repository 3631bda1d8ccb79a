import { SENSOR_SIZE } from '@/test/fakes/fakeCamera';
import { pressControl, renderApp } from '@/test/support/renderApp';
import { getStoredCaptures } from '@/test/support/storedRecords';

it('saves one photo at full sensor resolution when Before I press is none', async () => {
  const services = await renderApp({ settings: { prerollSeconds: 0, prerollOutput: 'photos' } });

  await pressControl('button', 'Take photo');

  expect(getStoredCaptures(services)).toMatchObject([{ kind: 'photo', source: 'manual', ...SENSOR_SIZE }]);
  expect(services.packetEncoder.startEncoding).not.toHaveBeenCalled();
});
