import { VisionCamera } from 'react-native-vision-camera';

import { LENSES, type CameraConfiguration, type CameraOutput, type Lens } from '@/lib/services/cameraSession';

import type { CameraPlatform, LensSource } from './cameraPlatform';

/** A phone does not report whether it can stream from a pinned lens, so this learns it from each start. */
export type LensOpener<Session> = {
  listLenses: () => Promise<Lens[]>;
  /** Tries each source of the lens in order, until `signal` is aborted. */
  openLens: (configuration: CameraConfiguration, signal: AbortSignal) => Promise<Session>;
};

export function createLensOpener<Session>(
  platform: CameraPlatform,
  openSource: (source: LensSource, output: CameraOutput) => Promise<Session>,
): LensOpener<Session> {
  /** Keyed by configuration, so that a source that delivers no frames delays only the first start. */
  const workingSourceIndices = new Map<string, number>();
  const workingLenses = new Set<Lens>();
  const failedLenses = new Set<Lens>();

  async function openWorkingSource(configuration: CameraConfiguration, signal: AbortSignal): Promise<Session> {
    const { lens, output } = configuration;
    const sources = platform.listLensSources(await VisionCamera.createDeviceFactory(), lens);
    const configurationKey = JSON.stringify(configuration);
    let lastError: unknown = new Error(`The phone has no rear camera for the lens ${lens}`);
    for (let index = workingSourceIndices.get(configurationKey) ?? 0; index < sources.length; index++) {
      try {
        const session = await openSource(sources[index], output);
        workingSourceIndices.set(configurationKey, index);
        workingLenses.add(lens);
        return session;
      } catch (error) {
        if (signal.aborted) throw error;
        lastError = error;
      }
    }
    throw lastError;
  }

  async function recordFailure({ lens, output }: CameraConfiguration, signal: AbortSignal): Promise<void> {
    // When the wide lens fails too, as while another app has the camera, the other lenses were not the cause.
    if (lens === 'wide') return failedLenses.clear();
    if (!workingLenses.has(lens) && output.profile !== 'photo') {
      // The output may be the cause. Every camera supports the streams of the photo profile.
      await Promise.allSettled([openWorkingSource({ lens, output: { profile: 'photo' } }, signal)]);
    }
    if (!workingLenses.has(lens) && !signal.aborted) failedLenses.add(lens);
  }

  return {
    async listLenses() {
      const deviceFactory = await VisionCamera.createDeviceFactory();
      return LENSES.filter(
        (lens) => !failedLenses.has(lens) && platform.listLensSources(deviceFactory, lens).length > 0,
      );
    },
    async openLens(configuration, signal) {
      try {
        return await openWorkingSource(configuration, signal);
      } catch (error) {
        if (!signal.aborted) await recordFailure(configuration, signal);
        throw error;
      }
    },
  };
}
