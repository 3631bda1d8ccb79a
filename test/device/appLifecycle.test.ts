import { appLifecycle } from '@/device/appLifecycle';
import { emitAppState } from '@/test/support/emitAppState';

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('reports the %s state as foreground: %s', async (appState, expectedIsForeground) => {
  await emitAppState(appState);

  expect(appLifecycle.isForeground()).toBe(expectedIsForeground);
});

it('notifies of leaving and returning, but not of the inactive state between them', async () => {
  const listener = jest.fn();
  appLifecycle.addForegroundListener(listener);

  for (const appState of ['inactive', 'background', 'inactive', 'active']) await emitAppState(appState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
