import { createExposureController } from '@/lib/exposure/exposureController';
import { createEyepieceController } from '@/lib/eyepiece/eyepieceController';
import { createPeakingController } from '@/lib/peaking/peakingController';

import { createCameraFixture } from './createCameraFixture';
import { EYEPIECE_CIRCLE } from './eyepieceScenes';
import { createSimulatedSensor } from './simulatedSensor';

export const VIDEO_OUTPUT = { profile: 'video', resolution: '1080', isAudioEnabled: false };

/** The eyepiece, exposure and peaking controllers on a simulated sensor. */
export async function createOpticsFixture({
  eyepieceCircle = { wide: EYEPIECE_CIRCLE },
  capabilities,
  ...sensorOptions
} = {}) {
  const fixture = await createCameraFixture({ settings: { eyepieceCircle }, capabilities });
  const eyepiece = createEyepieceController(fixture);
  return {
    ...fixture,
    eyepiece,
    exposure: createExposureController({ ...fixture, eyepiece }),
    peaking: createPeakingController({ ...fixture, eyepiece }),
    sensor: createSimulatedSensor(fixture.fakeCamera, sensorOptions),
  };
}
