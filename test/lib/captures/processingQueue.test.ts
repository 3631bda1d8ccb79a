import { createScriptedImageProcessor } from '@/test/fakes/scriptedImageProcessor';
import { PHOTO_BYTES, readAllCaptures, storeCapture, waitForProcessing } from '@/test/support/captureData';
import {
  createCapturesFixture,
  createPendingPromise,
  flushPromises,
  restartFixture,
} from '@/test/support/createCapturesFixture';

function createFixture(options = {}) {
  const imageProcessor = createScriptedImageProcessor();
  return { ...createCapturesFixture({ imageProcessor, ...options }), removeFringes: imageProcessor.removeFringes };
}

function getLibraryPaths({ photoLibrary }) {
  return photoLibrary.store.getState().addedPaths;
}

it('adds only the corrected file to the library and keeps the original', async () => {
  const fixture = createFixture();

  const { key } = await storeCapture(fixture);
  await waitForProcessing(fixture);

  const correctedName = key.replace('.jpg', '_corrected.jpg');
  expect(await readAllCaptures(fixture)).toMatchObject([
    { correctionState: 'applied', mediaPath: correctedName, originalPath: key, savedToLibrary: true },
  ]);
  expect(getLibraryPaths(fixture)).toEqual([`media/${correctedName}`]);
  expect(fixture.fileSystem.files.get(`media/${key}`)).toEqual(PHOTO_BYTES);
});

it('adds the unchanged photo when correction is skipped', async () => {
  const fixture = createFixture();
  fixture.imageProcessor.outcome = 'skipped';

  const { key } = await storeCapture(fixture);
  await waitForProcessing(fixture);

  expect(await readAllCaptures(fixture)).toMatchObject([{ correctionState: 'skipped', originalPath: null }]);
  expect(getLibraryPaths(fixture)).toEqual([`media/${key}`]);
});

it.each([
  ['a clip', {}, { extension: 'mp4' }, true],
  ['a photo with the setting off', { settings: { fringeCorrection: false } }, {}, true],
  ['a photo without library access', { permissions: { photoLibrary: 'denied' } }, {}, false],
])('does not correct %s', async (_, fixtureOptions, captureOptions, savedToLibrary) => {
  const fixture = createFixture(fixtureOptions);

  await storeCapture(fixture, captureOptions);
  await waitForProcessing(fixture);

  expect(await readAllCaptures(fixture)).toMatchObject([{ correctionState: 'off', savedToLibrary }]);
});

it('writes the thumbnails of a burst while its first correction is still running', async () => {
  const fixture = createFixture();
  fixture.removeFringes.mockImplementation(createPendingPromise);

  const { groupKey } = await storeCapture(fixture, { frameCount: 3 });
  await flushPromises();

  expect((await fixture.captures.readGroup(groupKey)).map((entry) => entry.hasThumbnail)).toEqual([true, true, true]);
  expect(fixture.removeFringes).toHaveBeenCalledTimes(1);
});

it('resumes an interrupted correction at the next start', async () => {
  const fixture = createFixture();
  fixture.removeFringes.mockImplementationOnce(createPendingPromise);
  await storeCapture(fixture);
  await flushPromises();

  const restarted = await restartFixture(fixture);

  expect(await readAllCaptures(restarted)).toMatchObject([{ correctionState: 'applied', savedToLibrary: true }]);
});

it('skips a photo whose correction was interrupted twice', async () => {
  const fixture = createFixture();
  fixture.removeFringes.mockImplementation(createPendingPromise);
  await storeCapture(fixture);
  await flushPromises();

  const restarted = await restartFixture(await restartFixture(fixture));

  expect(await readAllCaptures(restarted)).toMatchObject([{ correctionState: 'skipped', savedToLibrary: true }]);
});

it('reports a file that cannot be processed once, not at every start', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const fixture = createFixture();
  jest.spyOn(fixture.thumbnailGenerator, 'writeThumbnail').mockRejectedValue(new Error('decoding failed'));
  fixture.photoLibrary.store.setState({ isFailing: true });

  const { key } = await storeCapture(fixture, { extension: 'mp4' });
  await waitForProcessing(fixture);

  expect(fixture.notices).toHaveLength(1);
  expect(await fixture.keyValueStore.getAllKeys()).toEqual([`capture:${key}`]);
});

describe('during a correction', () => {
  async function startCorrection() {
    const fixture = createFixture();
    let resolveCorrection;
    fixture.removeFringes.mockReturnValue(new Promise((resolve) => (resolveCorrection = resolve)));
    const stored = await storeCapture(fixture);
    await flushPromises();
    async function finishCorrection() {
      resolveCorrection(PHOTO_BYTES);
      await waitForProcessing(fixture);
    }
    return { ...fixture, ...stored, finishCorrection };
  }

  it('keeps a note that the user saves', async () => {
    const fixture = await startCorrection();

    await fixture.captures.saveNote(fixture.groupKey, 'Stonechat');
    await fixture.finishCorrection();

    expect(await readAllCaptures(fixture)).toMatchObject([{ note: 'Stonechat', correctionState: 'applied' }]);
  });

  it('leaves no file, key or library copy of a photo that the user deletes', async () => {
    const fixture = await startCorrection();

    await fixture.captures.deleteCaptures(fixture.keys);
    await fixture.finishCorrection();

    expect([...fixture.fileSystem.files.keys(), ...fixture.keyValueStore.values.keys()]).toEqual([]);
    expect(getLibraryPaths(fixture)).toEqual([]);
  });
});

describe('after a rejected library save', () => {
  async function failLibrarySave() {
    const fixture = createFixture();
    fixture.photoLibrary.store.setState({ isFailing: true });
    const { key } = await storeCapture(fixture);
    await waitForProcessing(fixture);
    fixture.photoLibrary.store.setState({ isFailing: false });
    return { ...fixture, key };
  }

  it('keeps the record and tells the user', async () => {
    const fixture = await failLibrarySave();

    expect(await readAllCaptures(fixture)).toMatchObject([{ savedToLibrary: false }]);
    expect(fixture.notices).toMatchObject([{ tone: 'error', message: expect.stringContaining('safe in Eyering') }]);
  });

  it('saves one copy on request, without correcting again', async () => {
    const fixture = await failLibrarySave();

    await Promise.all([fixture.captures.saveToLibrary(fixture.key), fixture.captures.saveToLibrary(fixture.key)]);
    await waitForProcessing(fixture);

    expect(getLibraryPaths(fixture)).toEqual([expect.stringContaining('_corrected.jpg')]);
    expect(fixture.removeFringes).toHaveBeenCalledTimes(1);
  });
});
