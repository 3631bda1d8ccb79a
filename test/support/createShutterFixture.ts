import { randomUUID } from 'node:crypto';

import { createStore } from 'zustand/vanilla';

import { createFakeDeviceHealth } from '@/dev/fakes/fakeDeviceHealth';
import { createFakeLocationProvider } from '@/dev/fakes/fakeLocationProvider';
import { createFakePhotoLibrary } from '@/dev/fakes/fakePhotoLibrary';
import { createCapturesController } from '@/lib/captures/capturesController';
import { createShutterController } from '@/lib/shutter/shutterController';
import { createFreeSpaceController } from '@/lib/storage/freeSpaceController';
import { createThermalController } from '@/lib/thermal/thermalController';
import { createFakeEncoding } from '@/test/fakes/fakeEncoding';
import { createFakeThumbnailGenerator } from '@/test/fakes/fakeThumbnailGenerator';

import { createCameraFixture } from './createCameraFixture';

function delayNextCall(mockFunction, delayMs) {
  const implementation = mockFunction.getMockImplementation();
  mockFunction.mockImplementationOnce(async (...parameters) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return implementation(...parameters);
  });
}

function rejectProfile({ startSession }, profile) {
  const implementation = startSession.getMockImplementation();
  startSession.mockImplementation(async (configuration) => {
    if (configuration.output.profile === profile) throw new Error(`the ${profile} profile is not supported`);
    return implementation(configuration);
  });
}

/** A `ShutterController` with the real camera, thermal and captures controllers, on fakes. Requires fake timers. */
export async function createShutterFixture(settings = {}) {
  const cameraFixture = await createCameraFixture({ settings: { fringeCorrection: false, ...settings } });
  const services = {
    ...cameraFixture,
    ...createFakeEncoding(cameraFixture),
    createUuid: randomUUID,
    deviceHealth: createFakeDeviceHealth(),
    locationProvider: createFakeLocationProvider(),
    photoLibrary: createFakePhotoLibrary(cameraFixture.fileSystem),
    thumbnailGenerator: createFakeThumbnailGenerator(cameraFixture.fileSystem),
  };
  const dependencies = {
    ...services,
    thermal: createThermalController(services),
    freeSpace: createFreeSpaceController(services),
    captures: createCapturesController(services),
    eyepiece: { store: createStore(() => ({ circle: { cx: 0.5, cy: 0.5, r: 0.5 } })) },
    tracking: { store: createStore(() => ({ isEnabled: true, modelStatus: 'ready' })), getTrack: jest.fn(() => null) },
    focus: { store: createStore(() => ({ mode: 'auto' })) },
  };
  const shutter = createShutterController(dependencies);
  await jest.advanceTimersByTimeAsync(0);

  return {
    ...dependencies,
    shutter,
    /** Taps the shutter and returns the capture's completion. */
    tapShutter: (press = {}) => shutter.pressShutter({ source: 'manual', ...press }).completion,
    delayNextCall,
    rejectProfile: (profile) => rejectProfile(cameraFixture.cameraSession, profile),
    listMessages: () => cameraFixture.notices.map((notice) => notice.message),
    listStartedOutputs: () => cameraFixture.cameraSession.startSession.mock.calls.map(([{ output }]) => output),
  };
}
