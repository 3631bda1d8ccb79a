import { act, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@/test/support/renderApp';

it.each([
  ['connected', /tap the shutter on your watch/],
  ['unreachable', /keep it near this phone/],
  ['notInstalled', /Start at step 1/],
  ['noWatch', /Pair an Apple Watch or a Wear OS watch/],
])('says what to do next when the connection is %s', async (connection, expectedMessage) => {
  const { watchBridge } = await renderApp();
  await pressControl('tab', 'Settings');
  await pressControl('button', 'Watch shutter, Connected');

  await act(async () => watchBridge.store.setState({ connection }));

  expect(screen.getByText(expectedMessage)).toBeVisible();
});
