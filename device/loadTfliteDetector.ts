import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';

import modelAsset from '@/assets/models/bird_detector.tflite';
import { decodeDetections } from '@/lib/detection/decodeDetections';
import { DETECTOR_INPUT_SIZE } from '@/lib/detection/detectorModel';
import type { Detector } from '@/lib/services/detector';

const INPUT_BYTE_COUNT = DETECTOR_INPUT_SIZE * DETECTOR_INPUT_SIZE * 3;

export async function loadTfliteDetector(): Promise<Detector> {
  // fast-tflite cannot open a bundled resource in an Android release build, so expo-asset copies it to a file.
  const { localUri } = await Asset.fromModule(modelAsset).downloadAsync();
  if (localUri === null) throw new Error('The model asset has no localUri');
  const model = await loadTensorflowModel({ url: localUri }, []);

  return {
    async detect(frame) {
      // fast-tflite ignores an input of another length, and would return the previous frame's detections.
      if (frame.length !== INPUT_BYTE_COUNT) {
        throw new Error(`frame must have ${INPUT_BYTE_COUNT} bytes, received ${frame.length}`);
      }
      // `frame` may be a view into a larger buffer.
      const [encodings, scores] = await model.run([frame.slice().buffer]);
      return decodeDetections(new Uint8Array(encodings), new Uint8Array(scores));
    },
  };
}
