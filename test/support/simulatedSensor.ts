import { analyzeMetering } from '@/lib/exposure/analyzeMetering';
import { sampleCircleSearch } from '@/lib/eyepiece/sampleCircleSearch';
import { samplePeakingImage } from '@/lib/peaking/samplePeakingImage';

import { createEyepieceScene, GREY } from './eyepieceScenes';

/** ISO x seconds that renders a scene at its own values when `lightEv` is 0: ISO 100 at 1/250 s. */
const UNIT_EXPOSURE_PRODUCT = 0.4;
const DAYLIGHT_GAINS = [2, 1, 1.8];
const FRAME_INTERVAL_MS = 1000 / 30;

export function applyGamma(value) {
  return Math.min(value, 1) ** (1 / 2.2);
}

/** A tone curve that agrees with `applyGamma` at GREY, with `contrast` times its slope. */
export function createToneCurve(contrast) {
  return (value) => applyGamma(GREY[0] * (value / GREY[0]) ** contrast);
}

/** A `CameraFrame` whose pixels are `getLevels(x, y)`, with `x` and `y` normalized to the frame. */
export function createProceduralFrame(getLevels, size = { width: 1080, height: 1440 }, timestampMs = 0) {
  function sampleRegion(region, { width, height }, pixelFormat) {
    const pixels = new Uint8ClampedArray(width * height * (pixelFormat === 'rgb' ? 3 : 1));
    for (let index = 0; index < width * height; index++) {
      const levels = getLevels(
        region.x + (((index % width) + 0.5) / width) * region.width,
        region.y + ((((index / width) | 0) + 0.5) / height) * region.height,
      );
      if (pixelFormat === 'rgb') pixels.set(levels, index * 3);
      else pixels[index] = 0.299 * levels[0] + 0.587 * levels[1] + 0.114 * levels[2];
    }
    return new Uint8Array(pixels.buffer);
  }
  return { size, timestampMs, sampleRegion };
}

/**
 * Exposes `sensor.scene` with the ISO, shutter and gains that `fakeCamera` was given `delayFrameCount` frames earlier,
 * and delivers the metering, circle search and peaking results. Tests change the fields of the result directly.
 */
export function createSimulatedSensor(fakeCamera, { delayFrameCount = 3, toneCurve = applyGamma, ...fields } = {}) {
  const sensor = { scene: createEyepieceScene(), lightEv: 0, illuminant: [1, 1, 1], ...fields, runFrames };
  const commandQueue = Array.from({ length: delayFrameCount }, () => ({ ...fakeCamera.state }));
  let timestampMs = 0;

  function exposeFrame() {
    const { request, frameSize, zoom } = fakeCamera.state;
    commandQueue.push({ ...fakeCamera.state });
    const { exposure, whiteBalanceGains: gains } = commandQueue.shift();
    const errorEv = sensor.lightEv + Math.log2((exposure.iso * exposure.shutterS) / UNIT_EXPOSURE_PRODUCT);
    const colorGains = [gains.red, gains.green, gains.blue].map(
      (gain, channel) => (gain / DAYLIGHT_GAINS[channel]) * sensor.illuminant[channel],
    );
    const visibleWidth = frameSize.width / frameSize.height / (3 / 4) / zoom;
    const getLevels = (x, y) =>
      sensor
        .scene(0.5 + (x - 0.5) * visibleWidth, 0.5 + (y - 0.5) / zoom)
        .map((value, channel) => 255 * toneCurve(value * colorGains[channel] * 2 ** errorEv));

    timestampMs += FRAME_INTERVAL_MS;
    const frame = createProceduralFrame(getLevels, frameSize, timestampMs);
    fakeCamera.emitAnalysis({
      timestampMs,
      metering: request.metering && analyzeMetering(frame, request.metering),
      circleSearch: request.circleSearch && sampleCircleSearch(frame, request.circleSearch),
      peaking: request.peaking && samplePeakingImage(frame, request.peaking),
    });
    return { ...exposure, errorEv, colorGains };
  }

  /** Runs at 30 fps. Returns each frame's ISO, shutter, exposure error and net colour gains. */
  function runFrames(frameCount) {
    return Array.from({ length: frameCount }, exposeFrame);
  }

  return sensor;
}
