import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createScriptedImageProcessor } from '@/test/fakes/scriptedImageProcessor';
import { createPendingPromise } from '@/test/support/createCapturesFixture';
import { renderApp } from '@/test/support/renderApp';
import { pressAndWait, renderCaptureDetail, renderCaptures, waitForQueries } from '@/test/support/renderCaptures';
import { getStoredCaptures } from '@/test/support/storedRecords';

const CLIP = { extension: 'mp4', details: { durationMs: 23_000 } };

function getImageUri(label = 'Photo') {
  return screen.getByLabelText(label).props.source[0].uri;
}

it('shows the exposure, and marks an unknown ISO', async () => {
  await renderCaptureDetail({ details: { iso: null, shutterS: 1 / 500 } });

  for (const label of ['Shutter 1/500', 'ISO unknown', 'Lens Tele 1.4×', 'Size 12 MP']) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
});

it('removes the location after confirmation', async () => {
  const services = await renderCaptureDetail({});
  expect(screen.getByText('Location, to about 200 m')).toBeVisible();

  await pressAndWait('button', 'Remove location');
  await pressAndWait('button', 'Remove for good');

  expect(screen.getByText('None recorded')).toBeVisible();
  expect(getStoredCaptures(services)).toMatchObject([{ lat: null, lon: null, precisionM: null }]);
});

it('opens and deletes a capture after the documents directory has moved', async () => {
  const beforeLaunch = ({ fileSystem }) => (fileSystem.rootUri = 'file:///moved/');
  const { fileSystem, key } = await renderCaptureDetail({}, { beforeLaunch });
  expect(getImageUri()).toBe(`file:///moved/media/${key}`);

  await pressAndWait('button', 'Delete');
  expect(screen.getByText(/copies in your photo library remain/)).toBeVisible();
  await pressAndWait('button', 'Delete photo');

  expect(screen.getByText(/No captures yet/)).toBeVisible();
  expect(fileSystem.files.size).toBe(0);
});

it('keeps the chosen frame of a burst and deletes the others', async () => {
  const services = await renderCaptureDetail({ frameCount: 4, note: 'Stonechat' });

  await pressAndWait('radio', 'Photo 2 of 4');
  await pressAndWait('button', 'Keep this photo, delete the other 3');
  await pressAndWait('button', 'Delete 3 other photos');

  expect(getStoredCaptures(services)).toMatchObject([{ mediaPath: services.keys[1], note: 'Stonechat' }]);
});

it('shows the next frame after one frame of a burst is deleted', async () => {
  const { keys } = await renderCaptureDetail({ frameCount: 3 });

  await pressAndWait('button', 'Delete');
  await pressAndWait('button', 'Delete this photo');

  expect(getImageUri()).toContain(keys[2]);
});

it('keeps the note visible when the file is missing', async () => {
  await renderCaptureDetail({ note: 'Stonechat' }, { beforeLaunch: ({ fileSystem }) => fileSystem.files.clear() });

  expect(screen.getByText('This photo’s file is missing')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Note: Stonechat' })).toBeVisible();
});

it('shows the photo of an unreadable record, and offers no edit', async () => {
  const beforeLaunch = ({ keyValueStore, stored }) => keyValueStore.values.set(`capture:${stored[0].key}`, '{');

  const { key } = await renderCaptureDetail({}, { beforeLaunch });

  expect(getImageUri()).toContain(key);
  expect(screen.queryByRole('button', { name: 'Add a note' })).toBeNull();
});

it('asks for access and saves a capture that has no library copy', async () => {
  await renderCaptureDetail({}, { permissions: { photoLibrary: 'undetermined' } });

  await pressAndWait('button', 'Save to photo library');

  expect(screen.getByText('Saved to your photo library')).toBeVisible();
});

describe('fringe correction', () => {
  it('shows and shares the original on request', async () => {
    const { key, shareSheet } = await renderCaptureDetail({}, { imageProcessor: createScriptedImageProcessor() });
    expect(getImageUri()).toContain('_corrected.jpg');

    await pressAndWait('radio', 'Original');
    await pressAndWait('button', 'Share');

    expect(getImageUri()).toContain(key);
    expect(shareSheet.sharedFiles).toMatchObject([{ path: `media/${key}` }]);
  });

  it.each([
    [/still being corrected/, createPendingPromise],
    [/Left unchanged/, async () => null],
  ])('says %s', async (expectedText, removeFringes) => {
    await renderApp({ imageProcessor: { removeFringes } });

    await pressAndWait('button', 'Take photo');
    await pressAndWait('button', 'Last capture');

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(screen.queryByRole('radio', { name: 'Original' })).toBeNull();
  });
});

describe('a clip', () => {
  async function playClip() {
    await renderCaptureDetail(CLIP);
    await pressAndWait('button', 'Play clip');
    return screen.getByLabelText('Clip player').props.player;
  }

  it('plays on request and returns to its thumbnail at the end', async () => {
    const player = await playClip();

    act(() => player.emit('playToEnd'));

    expect(player.play).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('button', { name: 'Play clip' })).toBeVisible();
  });

  async function playClipDuringTrap() {
    await renderCaptures([CLIP]);
    await pressAndWait('tab', 'Camera');
    await pressAndWait('radio', 'Trap');
    await pressAndWait('button', 'Place zone with buttons');
    await pressAndWait('button', 'Arm');
    await pressAndWait('tab', 'Captures');
    await pressAndWait('button', /, Clip$/);
    await pressAndWait('button', 'Play clip');
  }

  it('pauses an armed Trap only while it plays', async () => {
    await playClipDuringTrap();

    expect(screen.getByRole('button', { name: /^Paused/ })).toBeVisible();
    act(() => screen.getByLabelText('Clip player').props.player.emit('playToEnd'));
    await waitForQueries();

    expect(screen.getByRole('button', { name: /^Watching/ })).toBeVisible();
  });

  it('has no full-screen button on Android while Trap is armed', async () => {
    const platformName = jest.replaceProperty(Platform, 'OS', 'android');

    await playClipDuringTrap().finally(() => platformName.restore());

    expect(screen.getByLabelText('Clip player')).toHaveProp('fullscreenOptions', { enable: false });
  });

  it('says when it cannot be played', async () => {
    const player = await playClip();

    act(() => player.emit('statusChange', { status: 'error' }));

    expect(screen.getByText('This clip could not be opened')).toBeVisible();
  });
});
