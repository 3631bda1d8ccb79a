import { createShutterFixture } from '@/test/support/createShutterFixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startTimer() {
  const fixture = await createShutterFixture();
  fixture.shutter.setTimerEnabled(true);
  return { ...fixture, completion: fixture.tapShutter() };
}

it('takes the photo 2 s after the tap', async () => {
  const { shutter, stillCamera, completion } = await startTimer();
  expect(shutter.store.getState().timerEndsAtMs).toBe(Date.now() + 2000);

  await jest.advanceTimersByTimeAsync(1999);
  expect(stillCamera.takePhoto).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(await completion).toHaveLength(1);
});

it('keeps the camera running until the timer has fired', async () => {
  const { releaseLease, completion } = await startTimer();

  releaseLease();
  await jest.advanceTimersByTimeAsync(2000);

  expect(await completion).toHaveLength(1);
});

it.each([
  ['a second tap', (fixture) => fixture.tapShutter()],
  ['a long press', (fixture) => fixture.shutter.startRecording('manual')],
  ['disabling it', (fixture) => fixture.shutter.setTimerEnabled(false)],
  ['backgrounding', (fixture) => fixture.appLifecycle.setForeground(false)],
])('is cancelled by %s', async (_, cancelTimer) => {
  const fixture = await startTimer();

  cancelTimer(fixture);
  await jest.advanceTimersByTimeAsync(3000);

  expect(await fixture.completion).toEqual([]);
  expect(fixture.stillCamera.takePhoto).not.toHaveBeenCalled();
  expect(fixture.shutter.store.getState().timerEndsAtMs).toBeNull();
});
