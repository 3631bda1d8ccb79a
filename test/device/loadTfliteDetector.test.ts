import { loadTensorflowModel } from 'react-native-fast-tflite';

import { loadTfliteDetector } from '@/device/loadTfliteDetector';
import { BIRD_LUMA } from '@/test/fakes/phone/fakeFrames';

jest.mock('react-native-fast-tflite', () => jest.requireActual('@/test/fakes/phone/fakeTflite'));
jest.mock('@/assets/models/bird_detector.tflite', () => 1);
jest.mock('expo-asset', () => jest.requireActual('@/test/fakes/phone/fakeExpoAsset'));

const INPUT_BYTE_COUNT = 270_000;

it('loads the model from a file URL, on the CPU', async () => {
  await loadTfliteDetector();

  expect(loadTensorflowModel).toHaveBeenCalledWith({ url: 'file:///cache/asset' }, []);
});

it("decodes the model's outputs", async () => {
  const detector = await loadTfliteDetector();

  const detections = await detector.detect(new Uint8Array(INPUT_BYTE_COUNT).fill(BIRD_LUMA));

  expect(detections).toMatchObject([{ confidence: 0.875 }]);
});

it('passes only the bytes of a view to the model', async () => {
  const detector = await loadTfliteDetector();
  const bytes = new Uint8Array(300 + INPUT_BYTE_COUNT).fill(BIRD_LUMA, 0, 300);

  expect(await detector.detect(bytes.subarray(300))).toEqual([]);
});

it('rejects an input of the wrong length', async () => {
  const detector = await loadTfliteDetector();

  await expect(detector.detect(new Uint8Array(12))).rejects.toThrow('270000 bytes, received 12');
});
