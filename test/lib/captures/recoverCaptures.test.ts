import {
  CAPTURE_CONTEXT,
  PHOTO_BYTES,
  readAllCaptures,
  storeCapture,
  waitForProcessing,
} from '@/test/support/captureData';
import { createCapturesFixture, restartFixture } from '@/test/support/createCapturesFixture';

const PRESS_MS = Date.parse('2027-05-08T06:41:12.345Z');

async function writeFileWithoutRecord(fixture, extension, bytes) {
  const file = fixture.captures.beginCapture(CAPTURE_CONTEXT).allocateFile(extension, PRESS_MS);
  await fixture.fileSystem.writeFile(file.path, bytes);
  return file;
}

it('keeps 5,000 captures in a store that rejects values over 2 MB', async () => {
  const fixture = createCapturesFixture({ permissions: { photoLibrary: 'denied', location: 'denied' } });
  for (let index = 0; index < 5000; index++) await storeCapture(fixture, { pressedAtMs: PRESS_MS + index });
  await waitForProcessing(fixture);

  const records = await readAllCaptures(await restartFixture(fixture));

  expect(new Set(records.map((capture) => capture.id)).size).toBe(5000);
});

it('loses nothing when a read fails and a capture is then saved', async () => {
  const fixture = createCapturesFixture();
  const { groupKey } = await storeCapture(fixture, { pressedAtMs: PRESS_MS, note: 'Stonechat' });
  await waitForProcessing(fixture);
  jest.spyOn(fixture.keyValueStore, 'multiGet').mockRejectedValueOnce(new Error('I/O error'));
  await expect(fixture.captures.readGroup(groupKey)).rejects.toThrow('I/O error');

  await storeCapture(fixture, { pressedAtMs: PRESS_MS + 1 });

  expect(await readAllCaptures(await restartFixture(fixture))).toMatchObject([{ note: 'Stonechat' }, { note: '' }]);
});

it('adopts a photo without a record, with its time and size and no guessed exposure', async () => {
  const fixture = createCapturesFixture();
  await writeFileWithoutRecord(fixture, 'jpg', PHOTO_BYTES);

  const [capture] = await readAllCaptures(await restartFixture(fixture));

  expect(capture).toMatchObject({ width: 30, height: 40, iso: null, lens: null, lat: null, savedToLibrary: true });
  expect(Date.parse(capture.createdAt)).toBe(PRESS_MS);
});

it('adopts a frame into its burst, with the note', async () => {
  const fixture = createCapturesFixture();
  const { keys } = await storeCapture(fixture, { frameCount: 2, note: 'Stonechat' });
  await waitForProcessing(fixture);
  fixture.keyValueStore.values.delete(`capture:${keys[1]}`);

  const [savedFrame, adoptedFrame] = await readAllCaptures(await restartFixture(fixture));

  expect(adoptedFrame).toMatchObject({ burstId: savedFrame.burstId, note: 'Stonechat' });
});

it('does not adopt a file that is still being written', async () => {
  const fixture = createCapturesFixture();
  await writeFileWithoutRecord(fixture, 'jpg', PHOTO_BYTES);

  await fixture.captures.recoverCaptures();

  expect(await readAllCaptures(fixture)).toEqual([]);
});

it('lists a damaged clip instead of deleting it', async () => {
  const fixture = createCapturesFixture();
  const { key } = await writeFileWithoutRecord(fixture, 'mp4', new Uint8Array(100));

  expect(await readAllCaptures(await restartFixture(fixture))).toMatchObject([{ mediaPath: key, durationMs: null }]);
});

it('deletes an empty file', async () => {
  const fixture = createCapturesFixture();
  await writeFileWithoutRecord(fixture, 'mp4', new Uint8Array());

  expect((await restartFixture(fixture)).fileSystem.files.size).toBe(0);
});

describe.each([
  ['is not JSON', '{"schemaVersion":1,"da'],
  ['has a newer schemaVersion', '{"schemaVersion":2,"data":{"note":"Stonechat"}}'],
])('a record that %s', (_, storedText) => {
  async function restartWithStoredText() {
    const fixture = createCapturesFixture();
    const { groupKey, key } = await storeCapture(fixture);
    await waitForProcessing(fixture);
    fixture.keyValueStore.values.set(`capture:${key}`, storedText);
    return { ...(await restartFixture(fixture)), groupKey, key };
  }

  it('is listed with defaults and its photo', async () => {
    const { captures, groupKey } = await restartWithStoredText();

    expect(await captures.readGroup(groupKey)).toMatchObject([{ isRecordReadable: false, hasMediaFile: true }]);
  });

  it('is overwritten by neither recovery nor an edit', async () => {
    const { captures, keyValueStore, groupKey, key } = await restartWithStoredText();

    await expect(captures.saveNote(groupKey, 'Wren')).rejects.toThrow('no readable record');

    expect(keyValueStore.values.get(`capture:${key}`)).toBe(storedText);
  });
});
