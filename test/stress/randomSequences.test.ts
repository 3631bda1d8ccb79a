import fc from 'fast-check';

import { getStoredCaptures, getStoredSessions } from '@/test/support/storedRecords';

import { faultSequenceArbitrary, userSequenceArbitrary } from './actions';
import { runSequence } from './runSequence';

const SEQUENCE_COUNT = Number(process.env.STRESS_SEQUENCES ?? 150);
const SEED = Number(process.env.STRESS_SEED ?? 1);
const TIMEOUT_MS = 60_000 + SEQUENCE_COUNT * 1000;

function expectNoLostCapture({ storage, requests }) {
  const records = getStoredCaptures({ keyValueStore: storage });
  const acknowledgedIds = requests.flatMap(({ captures }) => captures ?? []).map((capture) => capture.id);
  expect(records.map((record) => record.id)).toEqual(expect.arrayContaining(acknowledgedIds));
  expect(records.filter((record) => !storage.files.has(`media/${record.mediaPath}`))).toEqual([]);
}

function expectNothingOpen({ storage, lastProcess }) {
  const { runtime, services, requests } = lastProcess;
  expect(runtime.shutter.store.getState()).toMatchObject({ recording: null, pendingSaveCount: 0 });
  expect(requests.filter(({ captures }) => captures === null)).toEqual([]);
  expect(runtime.camera.store.getState().status).toBe('off');
  expect(services.videoRecorder.isRecording()).toBe(false);
  expect(services.packetEncoder.isEncoding()).toBe(false);
  expect(getStoredSessions({ keyValueStore: storage }).filter((session) => session.endedAt === null)).toEqual([]);
}

function expectNoSilentFailure({ lastProcess }) {
  const failedRequests = lastProcess.requests.filter(({ captures }) => captures.length === 0);
  expect(failedRequests.filter((request) => request.errorCountAtStart === lastProcess.errorMessages.length)).toEqual(
    [],
  );
}

function checkSequences(sequenceArbitrary, checkResult) {
  const property = fc.asyncProperty(sequenceArbitrary, async (actions) => checkResult(await runSequence(actions)));
  return fc.assert(property, { numRuns: SEQUENCE_COUNT, seed: SEED, includeErrorInReport: true });
}

// Jest itself fails a test during which a promise rejects unhandled.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  Object.assign(globalThis, { fetch: jest.fn(), XMLHttpRequest: jest.fn(), WebSocket: jest.fn() });
});

afterEach(() => {
  for (const networkApi of [fetch, XMLHttpRequest, WebSocket]) expect(networkApi).not.toHaveBeenCalled();
});

it(
  'stores a capture for every accepted request, in any order of user actions',
  () =>
    checkSequences(userSequenceArbitrary, (result) => {
      expect(result.lastProcess.errorMessages).toEqual([]);
      expect(result.requests.filter(({ captures }) => !captures?.length)).toEqual([]);
      expectNoLostCapture(result);
      expectNothingOpen(result);
    }),
  TIMEOUT_MS,
);

it(
  'loses no acknowledged capture and leaves nothing open, in any order of user actions and faults',
  () =>
    checkSequences(faultSequenceArbitrary, (result) => {
      expectNoLostCapture(result);
      expectNothingOpen(result);
      expectNoSilentFailure(result);
    }),
  TIMEOUT_MS,
);
