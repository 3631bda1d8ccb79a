import { parse } from 'csv-parse/sync';

import { renderApp } from '@/test/support/renderApp';
import { pressAndWait, typeNote } from '@/test/support/renderCaptures';

it('exports a header and three rows whose notes keep their commas', async () => {
  const notes = ['Stonechat, male', 'Two juveniles, one ringed, on the gorse', 'Wren, "singing"'];
  const { shareSheet } = await renderApp();
  for (const note of notes) {
    await pressAndWait('button', 'Take photo');
    await pressAndWait('button', 'Last capture');
    await typeNote(note);
    await pressAndWait('button', 'Save note');
    await pressAndWait('button', 'Back');
  }

  await pressAndWait('tab', 'Captures');
  await pressAndWait('button', 'Export records');
  await pressAndWait('button', 'Export 3 records');

  const [header, ...rows] = parse(Buffer.from(shareSheet.sharedFiles[0].bytes), { bom: true });
  expect(header).toEqual(['id', 'createdAt', 'kind', 'source', 'note', 'lat', 'lon', 'precisionM', 'file']);
  expect(rows.map((row) => row[header.indexOf('note')])).toEqual(notes);
});
