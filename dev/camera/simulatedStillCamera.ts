import { rotateSize } from '@/lib/geometry/rotation';
import { writeCaptureExif } from '@/lib/jpeg/writeCaptureExif';
import type { FileSystem } from '@/lib/services/fileSystem';
import type { StillCamera } from '@/lib/services/stillCamera';

import { createCanvasContext, encodeJpeg } from './canvas';
import { fillCanvas, renderFrame, type OpticsState } from './renderFrame';
import type { Scene } from './scene';

const SENSOR_SIZE = { width: 1512, height: 2016 };

/** The scope magnifies each colour differently, which gives stills a colour fringe to correct. */
const CHANNELS = [
  { mask: [1, 0, 0], magnification: 1.003 },
  { mask: [0, 1, 0], magnification: 1 },
  { mask: [0, 0, 1], magnification: 0.997 },
];

export function createSimulatedStillCamera(fileSystem: FileSystem, scene: Scene, optics: OpticsState): StillCamera {
  function renderUprightPhoto(): HTMLCanvasElement {
    const { rotation } = scene.store.getState();
    const frame = createCanvasContext(SENSOR_SIZE);
    const channel = createCanvasContext(SENSOR_SIZE);
    const photo = createCanvasContext(rotateSize(SENSOR_SIZE, rotation));
    renderFrame(frame, scene, optics, performance.now());

    photo.translate(photo.canvas.width / 2, photo.canvas.height / 2);
    photo.rotate((rotation * Math.PI) / 180);
    photo.globalCompositeOperation = 'lighter';
    for (const { mask, magnification } of CHANNELS) {
      channel.drawImage(frame.canvas, 0, 0);
      fillCanvas(channel, 'multiply', mask);
      const [width, height] = [SENSOR_SIZE.width * magnification, SENSOR_SIZE.height * magnification];
      photo.drawImage(channel.canvas, -width / 2, -height / 2, width, height);
    }
    return photo.canvas;
  }

  return {
    async takePhoto(path) {
      const { exposure } = optics;
      const capturedAtMs = Date.now();
      const canvas = renderUprightPhoto();
      await fileSystem.writeFile(path, writeCaptureExif(encodeJpeg(canvas), { capturedAtMs, ...exposure }));
      return { size: { width: canvas.width, height: canvas.height }, exposure };
    },
  };
}
