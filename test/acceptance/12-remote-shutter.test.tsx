import { pressRemoteKey } from '@/test/support/pressRemoteKey';
import { pressControl, renderApp } from '@/test/support/renderApp';
import { getStoredCaptures } from '@/test/support/storedRecords';

it('captures nothing for a remote press until Remote shutter is turned on, and then captures once', async () => {
  const services = await renderApp();
  await pressRemoteKey(services);
  expect(getStoredCaptures(services)).toEqual([]);

  await pressControl('tab', 'Settings');
  await pressControl('switch', 'Remote shutter');
  await pressControl('tab', 'Camera');
  await pressRemoteKey(services);

  expect(getStoredCaptures(services)).toMatchObject([{ kind: 'photo', source: 'remote' }]);
});
