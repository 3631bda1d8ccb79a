import { fireEvent, screen } from '@testing-library/react-native';

import { pressAndWait, renderCaptureDetail, renderCaptures, waitForQueries } from '@/test/support/renderCaptures';
import { getStoredCaptures } from '@/test/support/storedRecords';

const SHEET_TEXT = /copies in your photo library remain/;

async function renderSelectedCapture() {
  const services = await renderCaptures([{}]);
  await pressAndWait('button', 'Select');
  await pressAndWait('checkbox', /Photo$/);
  return services;
}

describe.each([
  ['a selection', renderSelectedCapture, 'Delete 1 capture'],
  ['the detail screen', () => renderCaptureDetail({}), 'Delete photo'],
])('confirmed from %s', (_, renderScreen, confirmLabel) => {
  async function confirmInPresentedSheet() {
    const services = await renderScreen();
    await pressAndWait('button', 'Delete');
    fireEvent(screen.getByText(SHEET_TEXT), 'willPresent');
    await pressAndWait('button', confirmLabel);
    return services;
  }

  it('stays mounted during its closing animation', async () => {
    await confirmInPresentedSheet();

    expect(screen.getByText(SHEET_TEXT)).toBeOnTheScreen();
  });

  it('deletes after its closing animation', async () => {
    const services = await confirmInPresentedSheet();

    fireEvent(screen.getByText(SHEET_TEXT), 'didDismiss');
    await waitForQueries();

    expect(getStoredCaptures(services)).toEqual([]);
  });
});

it('says that keeping one photo removes only the rest of its burst', async () => {
  await renderCaptureDetail({ frameCount: 3 });

  await pressAndWait('button', /^Keep this photo/);

  expect(screen.getByText(/^This removes the rest of this burst/)).toBeOnTheScreen();
});
