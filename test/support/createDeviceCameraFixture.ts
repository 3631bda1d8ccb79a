import { createMemoryFileSystem } from '@/dev/fakes/memoryFileSystem';
import { createDeviceCamera } from '@/device/camera/createDeviceCamera';
import { FRAME_INTERVAL_MS } from '@/test/fakes/phone/fakeNativeSession';
import { installFakePhone } from '@/test/fakes/phone/installFakePhone';

export const PLATFORMS = ['ios', 'android'];
export const PHOTO_OUTPUT = { profile: 'photo' };
export const VIDEO_OUTPUT = { profile: 'video', resolution: '1080', isAudioEnabled: true };
export const PREROLL_OUTPUT = { profile: 'preroll', resolution: '4K', isAudioEnabled: true };

/** Longer than the first-frame timeout. */
export const TIMEOUT_FRAME_COUNT = 160;

export function advanceFrames(frameCount) {
  return jest.advanceTimersByTimeAsync(frameCount * FRAME_INTERVAL_MS);
}

/** The device camera services on a fake phone, under fake timers. `phoneOptions` are those of `installFakePhone`. */
export function createDeviceCameraFixture(os, phoneOptions = {}) {
  jest.useFakeTimers();
  const fileSystem = createMemoryFileSystem();
  fileSystem.rootUri = 'file:///app%20data/';
  const writeFile = (path, bytes) => fileSystem.writeFile(path.replace('/app data/', ''), bytes);
  const phone = installFakePhone(os, { writeFile, ...phoneOptions });
  const services = createDeviceCamera(fileSystem);

  async function startSession({ lens = 'wide', output = PHOTO_OUTPUT, frameCount = 1 } = {}) {
    const pendingCapabilities = services.cameraSession.startSession({ lens, output });
    await Promise.allSettled([pendingCapabilities, advanceFrames(frameCount)]);
    return pendingCapabilities;
  }

  return { ...services, phone, fileSystem, startSession };
}

export async function createRunningDeviceCamera(os, { lens, output, ...phoneOptions } = {}) {
  const fixture = createDeviceCameraFixture(os, phoneOptions);
  const capabilities = await fixture.startSession({ lens, output });
  return { ...fixture, capabilities, controller: fixture.phone.session.controller };
}
