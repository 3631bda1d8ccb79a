import { createCanvas } from '@napi-rs/canvas';

import { writeCaptureExif } from '@/lib/jpeg/writeCaptureExif';

import { createAsyncMock } from './fakeCameraDevices';

/** 30 x 40 px, ISO 400, 1/500 s. */
export const PHOTO_JPEG = writeCaptureExif(new Uint8Array(createCanvas(30, 40).encodeSync('jpeg')), {
  capturedAtMs: 0,
  iso: 400,
  shutterS: 1 / 500,
});

/** The native objects behind the three profiles. `writeFile` receives an absolute path. */
export function createFakeCaptureOutputs(writeFile) {
  const photo = { saveToFileAsync: jest.fn(async (path) => writeFile(path, PHOTO_JPEG)), dispose: jest.fn() };
  const recorder = {
    startRecording: async (onFinished, onError) => void Object.assign(recorder, { onFinished, onError }),
    stopRecording: createAsyncMock(),
  };
  const encoder = {
    cameraOutput: { name: 'encoder' },
    startEncoding: jest.fn(async (_options, listener) => void (encoder.listener = listener)),
    stopEncoding: createAsyncMock(),
    readClocksUs: jest.fn(() => [0]),
  };
  return {
    photo,
    recorder,
    encoder,
    photoOutput: { name: 'photo', capturePhoto: jest.fn(async () => photo) },
    videoOutput: { name: 'video', createRecorder: jest.fn(async () => recorder) },
  };
}
