import { fireEvent, screen } from '@testing-library/react-native';

import { storeCapture, waitForProcessing } from './captureData';
import { createCapturesFixture } from './createCapturesFixture';
import { advanceTime, pressControl, renderApp } from './renderApp';

/** Lets dependent queries resolve: the index first, then the records of its rows. */
export async function waitForQueries() {
  await advanceTime(50);
  await advanceTime(50);
}

export async function pressAndWait(role, name) {
  await pressControl(role, name);
  await waitForQueries();
}

/** Stores each element of `presses` with `storeCapture`, then launches the app and opens the Captures tab. */
export async function renderCaptures(presses, options = {}) {
  const fixture = createCapturesFixture(options);
  const stored = [];
  for (const press of presses) stored.push(await storeCapture(fixture, press));
  await waitForProcessing(fixture);
  options.beforeLaunch?.({ ...fixture, stored });

  const services = await renderApp({
    ...options,
    fileSystem: fixture.fileSystem,
    keyValueStore: fixture.keyValueStore,
  });
  await pressAndWait('tab', 'Captures');
  return { ...services, stored };
}

/** Stores one press and opens its detail screen. */
export async function renderCaptureDetail(press, options) {
  const services = await renderCaptures([press], options);
  await pressAndWait('button', /^\d+.\d\d/);
  return { ...services, ...services.stored[0] };
}

export async function typeNote(note) {
  await pressAndWait('button', /^(Add a note|Note)/);
  fireEvent.changeText(screen.getByLabelText('Note text'), note);
}
