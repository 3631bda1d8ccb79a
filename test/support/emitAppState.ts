import { AppState } from 'react-native';

/** Changes the state of the `AppState` mock in React Native's Jest preset, and lets the listeners' promises settle. */
export async function emitAppState(appState) {
  AppState.currentState = appState;
  for (const [, listener] of AppState.addEventListener.mock.calls) listener(appState);
  await new Promise((resolve) => setTimeout(resolve));
}
