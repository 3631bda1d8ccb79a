import {
  CAPTURE_CONTEXT,
  PHOTO_BYTES,
  PHOTO_DETAILS,
  readAllCaptures,
  storeCapture,
  waitForProcessing,
} from '@/test/support/captureData';
import { createCapturesFixture, createPendingPromise } from '@/test/support/createCapturesFixture';

const PRESS_MS = Date.parse('2027-05-08T06:41:12.345Z');

it('stores the context, the details and a timestamp with an offset', async () => {
  const fixture = createCapturesFixture();

  const { key } = await storeCapture(fixture, { pressedAtMs: PRESS_MS, details: { iso: 199.6 } });

  const [capture] = await readAllCaptures(fixture);
  expect(capture).toMatchObject({ kind: 'photo', mediaPath: key, lens: 'tele', width: 3024, iso: 200, burstId: null });
  expect(capture.createdAt).toMatch(/[+-]\d\d:\d\d$/);
  expect(Date.parse(capture.createdAt)).toBe(PRESS_MS);
});

it('lists the frames of one press as one group with one burstId', async () => {
  const fixture = createCapturesFixture();

  const { groupKey } = await storeCapture(fixture, { frameCount: 3 });

  const records = await readAllCaptures(fixture);
  expect((await fixture.captures.loadIndex()).listGroupKeys({ limit: 10 })).toEqual([groupKey]);
  expect(records.map((capture) => capture.pressOffsetMs)).toEqual([-1000, -500, 0]);
  expect([...new Set(records.map((capture) => capture.burstId))]).toEqual([expect.any(String)]);
});

it('keeps the source clip of a burst out of the burst', async () => {
  const fixture = createCapturesFixture();
  const writer = fixture.captures.beginCapture({ ...CAPTURE_CONTEXT, isBurst: true });

  for (const file of [writer.allocateFile('mp4', PRESS_MS), writer.allocateFile('jpg', PRESS_MS + 100)]) {
    await fixture.fileSystem.writeFile(file.path, PHOTO_BYTES);
    await writer.saveRecord(file, PHOTO_DETAILS);
  }

  expect((await fixture.captures.loadIndex()).listGroupKeys({ limit: 10 })).toHaveLength(2);
  expect(await readAllCaptures(fixture)).toMatchObject([{ burstId: null }, { burstId: expect.any(String) }]);
});

it('gives two presses of the same millisecond distinct group keys', async () => {
  const fixture = createCapturesFixture();

  await storeCapture(fixture, { pressedAtMs: PRESS_MS });
  await storeCapture(fixture, { pressedAtMs: PRESS_MS });

  expect((await fixture.captures.loadIndex()).listGroupKeys({ limit: 10 })).toHaveLength(2);
});

it('saves a capture while the list is still loading', async () => {
  const fixture = createCapturesFixture();
  jest.spyOn(fixture.keyValueStore, 'getAllKeys').mockImplementation(createPendingPromise);
  void fixture.captures.loadIndex();

  const { key } = await storeCapture(fixture);

  expect(await fixture.captures.readCaptures([key])).toMatchObject([{ mediaPath: key }]);
});

it('loads the list again after a failed load', async () => {
  const fixture = createCapturesFixture();
  await storeCapture(fixture);
  jest.spyOn(fixture.keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));

  await expect(fixture.captures.loadIndex()).rejects.toThrow('I/O error');

  expect(await readAllCaptures(fixture)).toHaveLength(1);
});

it('gives a frame the note that was typed while its burst was still being saved', async () => {
  const fixture = createCapturesFixture();
  const writer = fixture.captures.beginCapture({ ...CAPTURE_CONTEXT, isBurst: true });
  const files = [writer.allocateFile('jpg', PRESS_MS), writer.allocateFile('jpg', PRESS_MS + 100)];
  await Promise.all(files.map((file) => fixture.fileSystem.writeFile(file.path, PHOTO_BYTES)));
  await writer.saveRecord(files[0], PHOTO_DETAILS);
  const [groupKey] = (await fixture.captures.loadIndex()).listGroupKeys({ limit: 1 });
  await fixture.captures.saveNote(groupKey, 'Stonechat');

  const lateCapture = await writer.saveRecord(files[1], PHOTO_DETAILS);

  expect(lateCapture.note).toBe('Stonechat');
});

it('rejects a note over 2,000 characters and keeps the stored one', async () => {
  const fixture = createCapturesFixture();
  const { groupKey } = await storeCapture(fixture, { note: 'Stonechat' });

  await expect(fixture.captures.saveNote(groupKey, 'x'.repeat(2001))).rejects.toThrow('at most 2000, received 2001');

  expect(await readAllCaptures(fixture)).toMatchObject([{ note: 'Stonechat' }]);
});

it('leaves no file or key after a deletion', async () => {
  const fixture = createCapturesFixture();
  const { keys } = await storeCapture(fixture, { frameCount: 3 });
  await waitForProcessing(fixture);

  await fixture.captures.deleteCaptures(keys);

  expect([...fixture.fileSystem.files.keys(), ...fixture.keyValueStore.values.keys()]).toEqual([]);
});

describe('abandonFile', () => {
  async function abandonPhoto(fixture, bytes) {
    const writer = fixture.captures.beginCapture(CAPTURE_CONTEXT);
    const file = writer.allocateFile('jpg', PRESS_MS);
    await fixture.fileSystem.writeFile(file.path, bytes);
    return writer.abandonFile(file);
  }

  it('saves a readable file with the context of its press', async () => {
    expect(await abandonPhoto(createCapturesFixture(), PHOTO_BYTES)).toMatchObject({ lens: 'tele', width: 30 });
  });

  it('deletes a file that is not readable media', async () => {
    const fixture = createCapturesFixture();

    expect(await abandonPhoto(fixture, new Uint8Array(3))).toBeNull();
    expect(fixture.fileSystem.files.size).toBe(0);
  });
});
