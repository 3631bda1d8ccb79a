import { Asset } from 'expo-asset';

import modelModuleId from '@/assets/models/bird_detector.tflite';
import type { Detector } from '@/lib/services/detector';

import { loadLiteRtDetector } from './liteRtDetector';

export function loadBrowserDetector(): Promise<Detector> {
  return loadLiteRtDetector('/litert/', Asset.fromModule(modelModuleId).uri);
}
