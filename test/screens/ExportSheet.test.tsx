import { fireEvent, screen } from '@testing-library/react-native';

import { createPendingPromise } from '@/test/support/createCapturesFixture';
import { pressAndWait, renderCaptures, waitForQueries } from '@/test/support/renderCaptures';

const PRESSES = [
  { pressedAtMs: Date.parse('2026-05-01T12:00'), note: 'Wren' },
  { pressedAtMs: Date.parse('2026-05-08T12:00'), note: 'Stonechat', frameCount: 2 },
];

async function renderExportSheet(presses = PRESSES) {
  const services = await renderCaptures(presses);
  await pressAndWait('button', 'Export records');
  return services;
}

async function pickDate(label, day) {
  fireEvent(screen.getByLabelText(label), 'change', new Date(`${day}T09:00`));
  await waitForQueries();
}

it('counts the records as the date range changes', async () => {
  await renderExportSheet();
  expect(screen.getByRole('button', { name: 'Export 3 records' })).toBeEnabled();

  await pickDate('From date', '2026-05-02');

  expect(screen.getByRole('button', { name: 'Export 2 records' })).toBeEnabled();
});

it('disables Export for a range without records', async () => {
  await renderExportSheet();

  await pickDate('From date', '2026-05-09');

  expect(screen.getByRole('button', { name: 'No records in these dates' })).toBeDisabled();
});

it('says that there is nothing to export before the first capture', async () => {
  await renderCaptures([]);
  await pressAndWait('tab', 'Settings');

  await pressAndWait('button', /^Export/);

  expect(screen.getByRole('button', { name: 'No captures to export yet' })).toBeDisabled();
});

it('exports the selection as JSON without file names', async () => {
  const { shareSheet } = await renderCaptures(PRESSES);
  await pressAndWait('button', 'Select');
  await pressAndWait('checkbox', /Wren/);

  await pressAndWait('button', 'Export');
  await pressAndWait('radio', 'JSON');
  await pressAndWait('switch', 'Include file names');
  await pressAndWait('button', 'Export 1 record');

  const text = Buffer.from(shareSheet.sharedFiles[0].bytes).toString();
  expect(JSON.parse(text)).toMatchObject([{ note: 'Wren' }]);
  expect(text).not.toContain('.jpg');
});

it('shows the progress of a long export', async () => {
  const { keyValueStore } = await renderExportSheet(Array(500).fill({}));
  const { multiGet } = keyValueStore;
  keyValueStore.multiGet = jest.fn(createPendingPromise).mockImplementationOnce(multiGet);

  await pressAndWait('button', 'Export 500 records');

  expect(screen.getByRole('button', { name: 'Exporting… 50%' })).toBeBusy();
});

it('reports a failed write and allows another attempt', async () => {
  const { fileSystem, shareSheet } = await renderExportSheet();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(fileSystem, 'openFile').mockRejectedValueOnce(new Error('no space left'));

  await pressAndWait('button', 'Export 3 records');
  expect(screen.getByText(/The export failed. Your records are safe/)).toBeVisible();
  await pressAndWait('button', 'Export 3 records');

  expect(shareSheet.sharedFiles).toHaveLength(1);
});
