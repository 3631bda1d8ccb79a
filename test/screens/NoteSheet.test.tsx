import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { advanceTime } from '@/test/support/renderApp';
import { pressAndWait, renderCaptureDetail, typeNote, waitForQueries } from '@/test/support/renderCaptures';
import { getStoredCaptures } from '@/test/support/storedRecords';

it.each([
  ['Save note is pressed', () => pressAndWait('button', 'Save note')],
  ['the sheet is dragged away', () => fireEvent(screen.getByLabelText('Note text'), 'didDismiss')],
  ['the app leaves the foreground', ({ appLifecycle }) => act(async () => appLifecycle.setForeground(false))],
  ['the screen closes', () => pressAndWait('button', 'Back')],
])('stores the note on every frame of a burst when %s', async (_, leaveSheet) => {
  const services = await renderCaptureDetail({ frameCount: 2 });
  await typeNote('Mésange 鳥');

  await leaveSheet(services);
  await waitForQueries();

  expect(getStoredCaptures(services).map((capture) => capture.note)).toEqual(['Mésange 鳥', 'Mésange 鳥']);
});

it('focuses the field once the sheet is presented', async () => {
  await renderCaptureDetail({});
  await pressAndWait('button', 'Add a note');

  fireEvent(screen.getByLabelText('Note text'), 'didPresent');

  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

it('stores the note a second after the last edit, while the sheet is open', async () => {
  const services = await renderCaptureDetail({});
  await typeNote('Stonechat');

  await advanceTime(1000);

  expect(getStoredCaptures(services)).toMatchObject([{ note: 'Stonechat' }]);
});

describe('with more than 2,000 characters', () => {
  it('keeps the whole text and counts the excess', async () => {
    await renderCaptureDetail({});

    await typeNote('x'.repeat(2035));

    expect(screen.getByDisplayValue('x'.repeat(2035))).not.toHaveProp('maxLength');
    expect(screen.getByText('35 characters too many. Shorten it to save.')).toBeVisible();
  });

  it('cannot be closed', async () => {
    await renderCaptureDetail({});

    await typeNote('x'.repeat(2001));

    expect(screen.getByRole('button', { name: 'Save note' })).toBeDisabled();
    expect(screen.UNSAFE_getByType(TrueSheet).props.dismissible).toBe(false);
  });

  it('stores the note once it has been shortened', async () => {
    const services = await renderCaptureDetail({});
    await typeNote('x'.repeat(2001));

    fireEvent.changeText(screen.getByLabelText('Note text'), 'x'.repeat(2000));
    await pressAndWait('button', 'Save note');

    expect(getStoredCaptures(services)).toMatchObject([{ note: 'x'.repeat(2000) }]);
  });
});

it('keeps the text of a failed save after the screen closes, and saves it at the next attempt', async () => {
  const services = await renderCaptureDetail({});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const writeSpy = jest.spyOn(services.keyValueStore, 'multiSet').mockRejectedValue(new Error('I/O error'));
  await typeNote('Stonechat');
  await pressAndWait('button', 'Save note');
  await pressAndWait('button', 'Back');
  writeSpy.mockRestore();

  await pressAndWait('button', /, Photo$/);
  await pressAndWait('button', 'Note, not saved: Stonechat');
  await pressAndWait('button', 'Save note');

  expect(getStoredCaptures(services)).toMatchObject([{ note: 'Stonechat' }]);
});
