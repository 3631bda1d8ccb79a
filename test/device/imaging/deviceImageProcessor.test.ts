import { Skia } from '@shopify/react-native-skia';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';
import sharp from 'sharp';

import { createDeviceImageProcessor } from '@/device/imaging/deviceImageProcessor';
import { computeRemovedErrorFraction, createCleanPhoto, encodeFringedJpeg } from '@/test/support/fringePhotos';
import { loadSerializedWorklet } from '@/test/support/loadSerializedWorklet';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('react-native-worklets', () => ({ createWorkletRuntime: jest.fn(() => ({})), runOnRuntimeAsync: jest.fn() }));

function createManipulatorContext(jpegBytes) {
  const pipeline = sharp(jpegBytes);
  async function saveAsync() {
    const file = new File(Paths.cache, 'preview.jpg');
    file.write(new Uint8Array(await pipeline.toBuffer()));
    return { uri: file.uri };
  }
  const context = {
    crop({ originX, originY, width, height }) {
      pipeline.extract({ left: originX, top: originY, width, height });
      return context;
    },
    resize(size) {
      pipeline.resize({ ...size, fit: 'fill' });
      return context;
    },
    renderAsync: async () => ({ saveAsync, release() {} }),
    release() {},
  };
  return context;
}

describe('after one correction', () => {
  const spies = [jest.spyOn(Skia.Surface, 'Make'), jest.spyOn(global.CanvasKit, 'MakeImage')];
  let removedErrorShare;

  beforeAll(async () => {
    const clean = await createCleanPhoto();
    const fringedBytes = await encodeFringedJpeg(clean);
    ImageManipulator.manipulate.mockImplementation(() => createManipulatorContext(fringedBytes));
    runOnRuntimeAsync.mockImplementation(async (_runtime, task, ...taskArguments) =>
      loadSerializedWorklet(task)(...taskArguments),
    );
    const imageProcessor = createDeviceImageProcessor({ getUri: (path) => `file:///${path}` });
    const correctedBytes = await imageProcessor.removeFringes('media/photo.jpg', fringedBytes);
    removedErrorShare = await computeRemovedErrorFraction(clean, fringedBytes, correctedBytes);
  });

  it('the serialized worklets have removed the fringes in an empty context', () => {
    expect(removedErrorShare).toBeGreaterThan(0.71);
  });

  it('every task has shared one runtime', () => {
    expect(createWorkletRuntime).toHaveBeenCalledTimes(1);
  });

  it('every surface and decoded image is disposed', () => {
    const [surfaces, images] = spies.map((spy) => spy.mock.results.map(({ value }) => value));

    const resources = [...surfaces.map((surface) => surface.ref), ...images];
    expect(new Set(resources.map((resource) => resource.isDeleted()))).toEqual(new Set([true]));
  });

  it('no preview file remains', () => {
    expect(new File(Paths.cache, 'preview.jpg').exists).toBe(false);
  });
});
