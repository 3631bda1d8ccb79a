import { createMemoryFileSystem } from '@/dev/fakes/memoryFileSystem';
import { createMemoryKeyValueStore } from '@/dev/fakes/memoryKeyValueStore';
import { createNotifier } from '@/lib/notices/notifier';
import { createRuntime } from '@/stores/createRuntime';
import { createFakeServices } from '@/test/fakes/createFakeServices';

const WRITE_METHODS = [
  'setItem',
  'multiSet',
  'removeItem',
  'multiRemove',
  'writeFile',
  'openFile',
  'moveFile',
  'deleteFile',
];
const SESSION_START_DELAY_MS = 300;
const PHOTO_DELAY_MS = 100;

const waitForDuration = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

function runBefore(service, methodName, interceptCall) {
  const runMethod = service[methodName];
  service[methodName] = async (...parameters) => {
    await interceptCall();
    return runMethod(...parameters);
  };
}

/** Logs each accepted request that must end in a capture, whether it came from the button, the remote, the watch or Trap. */
function logCaptureRequests(appProcess) {
  const { shutter } = appProcess.runtime;
  for (const methodName of ['pressShutter', 'startRecording', 'captureForTrap']) {
    const requestCapture = shutter[methodName];
    shutter[methodName] = (parameter) => {
      const isRecording = shutter.store.getState().recording !== null;
      const request = { methodName, captures: null, errorCountAtStart: appProcess.errorMessages.length };
      const response = requestCapture(parameter);
      if (response.status === 'accepted' && !isRecording) {
        appProcess.requests.push(request);
        void response.completion.then((captures) => (request.captures = captures));
      }
      return response;
    };
  }
}

/** Starts the app's controllers on `storage`, which outlives the process. Once `isKilled` is set, no write completes. */
export async function startAppProcess(storage) {
  const fileSystem = createMemoryFileSystem(storage.files);
  const keyValueStore = createMemoryKeyValueStore(storage.values);
  const services = createFakeServices({ fileSystem, keyValueStore, settings: { detectionDefault: false } });
  const appProcess = { services, requests: [], errorMessages: [], failingWriteCount: 0, isKilled: false };

  function interceptWrite() {
    if (appProcess.isKilled) return new Promise(() => {});
    if (appProcess.failingWriteCount === 0) return;
    appProcess.failingWriteCount -= 1;
    throw new Error('injected write failure');
  }

  for (const methodName of WRITE_METHODS) {
    runBefore(methodName in fileSystem ? fileSystem : keyValueStore, methodName, interceptWrite);
  }
  runBefore(services.cameraSession, 'startSession', () => waitForDuration(SESSION_START_DELAY_MS));
  runBefore(services.stillCamera, 'takePhoto', () => waitForDuration(PHOTO_DELAY_MS));

  const notifier = createNotifier();
  notifier.addNoticeListener(({ tone, message }) => tone === 'error' && appProcess.errorMessages.push(message));
  appProcess.runtime = await createRuntime(services, notifier);
  logCaptureRequests(appProcess);
  return appProcess;
}
