import type { CameraController } from '@/lib/camera/cameraController';
import type { Notifier } from '@/lib/notices/notifier';

type Dependencies = { camera: Pick<CameraController, 'store'>; notifier: Notifier };

/**
 * Wraps a camera command so that a run of failures shows `errorMessage` once. A command is also rejected when a newer
 * one or a reconfiguration supersedes it, which is not a failure.
 */
export function createCommandSender<Value>(
  { camera, notifier }: Dependencies,
  sendCommand: (value: Value) => Promise<void>,
  errorMessage: string,
): (value: Value) => void {
  let commandCount = 0;
  let isFailing = false;

  return async (value) => {
    commandCount += 1;
    const commandNumber = commandCount;
    try {
      await sendCommand(value);
      isFailing = false;
    } catch (error) {
      const isSuperseded = commandNumber !== commandCount || camera.store.getState().status !== 'running';
      if (isSuperseded || isFailing) return;
      isFailing = true;
      notifier.showError(errorMessage, error);
    }
  };
}
