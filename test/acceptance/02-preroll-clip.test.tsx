import { createRange, readClipPackets } from '@/test/support/readClipPackets';
import { advanceTime, pressControl, renderApp } from '@/test/support/renderApp';
import { getStoredCaptures } from '@/test/support/storedRecords';

it('saves an 8 s clip that starts 5 s before a press at 10 s', async () => {
  const services = await renderApp({ settings: { prerollSeconds: 5 } });
  await pressControl('radio', 'Clip');
  await advanceTime(10_000);

  await pressControl('button', 'Record clip');
  await advanceTime(3100);

  const captures = getStoredCaptures(services);
  expect(captures).toMatchObject([{ kind: 'clip', durationMs: 8000, prerollSeconds: 5, pressOffsetMs: -5000 }]);
  const { frameIndices } = await readClipPackets(services.fileSystem, captures[0].mediaPath);
  expect(frameIndices).toEqual(createRange(5 * 30, 13 * 30 - 1));
});
