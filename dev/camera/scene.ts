import { Asset } from 'expo-asset';
import { createStore, type StoreApi } from 'zustand/vanilla';

import backgroundAsset from '@/dev/assets/background.jpg';
import birdAsset from '@/dev/assets/nuthatch.png';
import { subscribeToValue } from '@/lib/events/store';
import type { Size } from '@/lib/geometry/rect';
import type { Rotation } from '@/lib/geometry/rotation';
import { computeCoverRect } from '@/lib/geometry/viewSpace';

import { computeBirdPosition, computeShakeOffset } from './sceneMotion';

type SceneMedia = { source: ImageBitmap | HTMLVideoElement; size: Size };

export type SceneState = {
  /** A photo or video from disk, shown in place of the bundled scene. */
  media: SceneMedia | null;
  isBirdPresent: boolean;
  isBirdHopping: boolean;
  hasVignette: boolean;
  /** Relative to daylight. */
  lightEv: number;
  rotation: Rotation;
};

export type Scene = {
  store: StoreApi<SceneState>;
  openFile: (file: File) => Promise<void>;
  /** Draws the scope's field of view into the square from (0, 0) to (1, 1). */
  drawScene: (context: CanvasRenderingContext2D, timestampMs: number) => void;
};

const BACKGROUND_SIZE_PX = 2000;
const FIELD_OF_VIEW_PX = 1400;

async function loadBitmap(moduleId: number): Promise<ImageBitmap> {
  const response = await fetch(Asset.fromModule(moduleId).uri);
  return createImageBitmap(await response.blob());
}

async function loadMedia(file: File): Promise<SceneMedia> {
  if (!file.type.startsWith('video/')) {
    const bitmap = await createImageBitmap(file);
    return { source: bitmap, size: bitmap };
  }
  const video = Object.assign(document.createElement('video'), {
    src: URL.createObjectURL(file),
    loop: true,
    muted: true,
  });
  await video.play();
  return { source: video, size: { width: video.videoWidth, height: video.videoHeight } };
}

export async function createScene(): Promise<Scene> {
  const [background, bird] = await Promise.all([loadBitmap(backgroundAsset), loadBitmap(birdAsset)]);
  const store = createStore<SceneState>(() => ({
    media: null,
    isBirdPresent: true,
    isBirdHopping: true,
    hasVignette: true,
    lightEv: 0,
    rotation: 0,
  }));
  let flightStartMs = -Infinity;
  subscribeToValue(
    store,
    (state) => state.isBirdPresent,
    () => (flightStartMs = performance.now()),
  );

  function drawScene(context: CanvasRenderingContext2D, timestampMs: number): void {
    const { media, ...birdState } = store.getState();
    if (media) {
      const { x, y, width, height } = computeCoverRect(media.size, { width: 1, height: 1 });
      context.drawImage(media.source, x, y, width, height);
      return;
    }
    const shake = computeShakeOffset(timestampMs);
    const birdPosition = computeBirdPosition({ ...birdState, flightStartMs }, timestampMs);
    const marginPx = (BACKGROUND_SIZE_PX - FIELD_OF_VIEW_PX) / 2;
    context.scale(1 / FIELD_OF_VIEW_PX, 1 / FIELD_OF_VIEW_PX);
    context.translate(shake.x - marginPx, shake.y - marginPx);
    context.drawImage(background, 0, 0);
    context.drawImage(bird, birdPosition.x, birdPosition.y);
  }

  return { store, drawScene, openFile: async (file) => store.setState({ media: await loadMedia(file) }) };
}
