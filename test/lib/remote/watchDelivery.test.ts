import { createFakeWatch } from '@/dev/fakes/fakeWatch';
import { MESSAGE_DELAY_MS } from '@/dev/fakes/fakeWatchBridge';
import { readAllCaptures } from '@/test/support/captureData';
import { createWatchFixture } from '@/test/support/createWatchFixture';

const VALID_COMMAND = { id: 'a', action: 'shutter', expiresAtMs: Number.MAX_SAFE_INTEGER };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it.each([
  { elapsedMs: 1999, expectedStatus: 'sent' },
  { elapsedMs: 2000, expectedStatus: 'noReply' },
])('shows $expectedStatus $elapsedMs ms after a dropped command', async ({ elapsedMs, expectedStatus }) => {
  const { sendCommand, watchBridge } = await createWatchFixture();
  watchBridge.store.setState({ deliveryMode: 'dropped' });

  await sendCommand('shutter');
  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(watchBridge.watch.store.getState().status).toBe(expectedStatus);
});

it('captures nothing for a command that arrives after the timeout', async () => {
  const { sendCommand, watchBridge, stillCamera, phoneMessages } = await createWatchFixture();
  watchBridge.store.setState({ deliveryMode: 'delayed' });

  await sendCommand('shutter');
  await jest.advanceTimersByTimeAsync(2 * MESSAGE_DELAY_MS);

  expect(phoneMessages).toMatchObject([{ type: 'failure', reason: 'expired' }]);
  expect(stillCamera.takePhoto).not.toHaveBeenCalled();
});

it('captures once for a duplicated command, and repeats the ack', async () => {
  const { watchBridge, stillCamera, phoneMessages } = await createWatchFixture();

  watchBridge.sendToPhone(JSON.stringify(VALID_COMMAND));
  watchBridge.sendToPhone(JSON.stringify(VALID_COMMAND));
  await jest.advanceTimersByTimeAsync(0);

  const expectedAck = { type: 'ack', id: 'a', result: 'captured' };
  expect(phoneMessages).toMatchObject([expectedAck, expectedAck]);
  expect(stillCamera.takePhoto).toHaveBeenCalledTimes(1);
});

it('captures for a watch whose clock is a minute behind, after its status command', async () => {
  const { watchBridge } = await createWatchFixture();
  const { sendToPhone, addPhoneMessageListener } = watchBridge;
  const companion = createFakeWatch(sendToPhone, addPhoneMessageListener, () => Date.now() - 60_000);

  companion.sendCommand('status');
  companion.sendCommand('shutter');

  expect(companion.store.getState().status).toBe('captured');
});

it.each([
  ['empty text', ''],
  ['truncated JSON', '{"id":"a","action":"shut'],
  ['null', 'null'],
  ['an array', JSON.stringify([VALID_COMMAND])],
  ['an unknown action', JSON.stringify({ ...VALID_COMMAND, action: 'zoom' })],
  ['a missing id', JSON.stringify({ ...VALID_COMMAND, id: undefined })],
  ['an id of 65 characters', JSON.stringify({ ...VALID_COMMAND, id: 'a'.repeat(65) })],
  ['a missing expiresAtMs', JSON.stringify({ ...VALID_COMMAND, expiresAtMs: undefined })],
])('ignores %s', async (_description, text) => {
  const { watchBridge, stillCamera, phoneMessages } = await createWatchFixture();

  watchBridge.sendToPhone(text);
  await jest.advanceTimersByTimeAsync(0);

  expect(phoneMessages).toEqual([]);
  expect(stillCamera.takePhoto).not.toHaveBeenCalled();
});

it('keeps the photo when its ack cannot be sent', async () => {
  const { sendCommand, watchBridge, captures } = await createWatchFixture();
  jest.spyOn(watchBridge, 'sendMessage').mockRejectedValue(new Error('Node disconnected'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  await sendCommand('shutter');

  expect(await readAllCaptures({ captures })).toMatchObject([{ kind: 'photo' }]);
});
