import { renderApp } from '@/test/support/renderApp';
import { pressAndWait } from '@/test/support/renderCaptures';
import { getStoredCaptures } from '@/test/support/storedRecords';

it.each(['applied', 'skipped'])(
  'saves a library copy and keeps the original when correction is %s',
  async (outcome) => {
    const services = await renderApp({ settings: { fringeCorrection: true } });
    services.imageProcessor.outcome = outcome;

    await pressAndWait('button', 'Take photo');

    const [capture] = getStoredCaptures(services);
    const [cameraPath] = services.stillCamera.takePhoto.mock.calls[0];
    expect(capture).toMatchObject({ correctionState: outcome, savedToLibrary: true });
    expect(services.photoLibrary.store.getState().addedPaths).toEqual([`media/${capture.mediaPath}`]);
    expect(`media/${capture.originalPath ?? capture.mediaPath}`).toBe(cameraPath);
    expect(services.fileSystem.files.has(cameraPath)).toBe(true);
  },
);
