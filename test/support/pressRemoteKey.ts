import { act } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

export async function pressRemoteKey({ remoteKeys }, key = 'volume') {
  await act(async () => remoteKeys.pressKey(key));
  await advanceTime();
}
