import { SENSOR_SIZE } from '@/test/fakes/fakeCamera';
import { createShutterFixture } from '@/test/support/createShutterFixture';

const TRAP_FIELDS = { source: 'trap', trapSessionId: 'session' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function triggerTrap(shutter, output) {
  return shutter.captureForTrap({ trapSessionId: 'session', output, firstMotionTimestampMs: 0 }).completion;
}

async function captureWithOutput(output, { prerollSeconds, durationMs }) {
  const { shutter } = await createShutterFixture({ prerollSeconds });
  shutter.setTrapOutput(output);
  await jest.advanceTimersByTimeAsync(12_000);
  const completion = triggerTrap(shutter, output);
  await jest.advanceTimersByTimeAsync(durationMs);
  return { shutter, completion };
}

it('takes five stills as one burst without pre-roll', async () => {
  const { completion } = await captureWithOutput('photos', { prerollSeconds: 0, durationMs: 0 });

  const captures = await completion;

  expect(captures).toMatchObject(Array(5).fill({ ...TRAP_FIELDS, ...SENSOR_SIZE, burstId: expect.any(String) }));
  expect(new Set(captures.map((capture) => capture.burstId)).size).toBe(1);
});

it.each([
  [0, 0],
  [2, 2],
  [10, 5],
])('records 10 s in total at a setting of %i s, with %i s of pre-roll', async (prerollSeconds, expectedSeconds) => {
  const { shutter, completion } = await captureWithOutput('clip', { prerollSeconds, durationMs: 10_000 });

  expect(await completion).toMatchObject([{ ...TRAP_FIELDS, durationMs: 10_000, prerollSeconds: expectedSeconds }]);
  expect(shutter.store.getState()).toMatchObject({ recording: null, lastStopReason: 'durationCap' });
});

it('records until the subject has left', async () => {
  const { shutter, completion } = await captureWithOutput('untilLeaves', { prerollSeconds: 0, durationMs: 23_000 });

  await shutter.stopRecording('subjectLeft');

  expect(await completion).toMatchObject([{ ...TRAP_FIELDS, durationMs: 23_000 }]);
});

it('caps a recording at 5 minutes', async () => {
  const { completion } = await captureWithOutput('untilLeaves', { prerollSeconds: 0, durationMs: 310_000 });

  expect(await completion).toMatchObject([{ durationMs: 300_000 }]);
});

it('selects the profile for the Trap output until it is cleared', async () => {
  const { shutter, listStartedOutputs } = await createShutterFixture();

  shutter.setTrapOutput('untilLeaves');
  await jest.advanceTimersByTimeAsync(0);
  shutter.setTrapOutput(null);
  await jest.advanceTimersByTimeAsync(0);

  expect(listStartedOutputs().map((output) => output.profile)).toEqual(['photo', 'video', 'photo']);
});

it('neither interrupts nor stops a recording that the user started', async () => {
  const { shutter, videoRecorder } = await createShutterFixture();
  shutter.startRecording('remote');
  await jest.advanceTimersByTimeAsync(1000);

  expect(await triggerTrap(shutter, 'photos')).toEqual([]);
  await shutter.stopRecording('disarm');

  expect(videoRecorder.isRecording()).toBe(true);
});
