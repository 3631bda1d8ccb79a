import { parse } from 'csv-parse/sync';
import fc from 'fast-check';

import { ALL_DAYS, readAllCaptures, storeCapture, waitForProcessing } from '@/test/support/captureData';
import { createCapturesFixture, restartFixture } from '@/test/support/createCapturesFixture';

const RUN_OPTIONS = { seed: 20270508, numRuns: 400 };
const SPECIAL_CHARACTERS = [...',"\'\r\n\t =+-@;\\\0\uFEFF\u2028'];
const noteArbitrary = fc.string({
  unit: fc.oneof(fc.constantFrom(...SPECIAL_CHARACTERS), fc.string({ unit: 'binary', minLength: 1, maxLength: 1 })),
});

async function exportText(fixture, { scope = { type: 'range', range: ALL_DAYS }, ...options } = {}) {
  await fixture.exporter.exportRecords(scope, { format: 'csv', includeFileNames: true, onProgress() {}, ...options });
  return Buffer.from(fixture.shareSheet.sharedFiles.at(-1).bytes).toString('utf8');
}

const exportCsvRows = async (fixture, options) =>
  parse(await exportText(fixture, options), { bom: true, columns: true });
const exportJson = async (fixture, options) => JSON.parse(await exportText(fixture, { ...options, format: 'json' }));

describe('CSV', () => {
  it('has a BOM, CRLF line ends, a quoted guarded note and an unquoted negative longitude', async () => {
    const fixture = createCapturesFixture({ settings: { precisionM: -1 } });
    fixture.locationProvider.store.setState({ coordinates: { lat: 55.9, lon: -3.2 } });
    const { key } = await storeCapture(fixture, { note: '- two juveniles' });
    const [{ id, createdAt }] = await readAllCaptures(fixture);

    expect(await exportText(fixture)).toBe(
      '\uFEFFid,createdAt,kind,source,note,lat,lon,precisionM,file\r\n' +
        `${id},${createdAt},photo,manual,"'- two juveniles",55.9,-3.2,-1,${key}\r\n`,
    );
  });

  it('keeps accents, commas, quotes, line breaks and emoji', async () => {
    const fixture = createCapturesFixture();
    await storeCapture(fixture, { note: 'Mésange, "juv."\n鳥 🐦' });

    expect(await exportCsvRows(fixture)).toMatchObject([{ note: 'Mésange, "juv."\n鳥 🐦' }]);
  });

  it('keeps any note, apart from the formula guard', async () => {
    const fixture = createCapturesFixture();
    const { groupKey } = await storeCapture(fixture);

    const property = fc.asyncProperty(noteArbitrary, async (note) => {
      await fixture.captures.saveNote(groupKey, note);
      const isFormula = ['=', '+', '-', '@', '\t', '\r'].includes(note[0]);

      expect(await exportCsvRows(fixture)).toMatchObject([{ note: isFormula ? `'${note}` : note }]);
    });
    await fc.assert(property, RUN_OPTIONS);
  });

  it('leaves the location and file columns empty when there is nothing to put in them', async () => {
    const fixture = createCapturesFixture({ settings: { precisionM: 0 } });
    await storeCapture(fixture);

    expect(await exportText(fixture, { includeFileNames: false })).toMatch(/,photo,manual,"",,,,\r\n$/);
  });
});

describe('JSON', () => {
  it('keeps any note exactly', async () => {
    const fixture = createCapturesFixture();
    const { groupKey } = await storeCapture(fixture);

    const property = fc.asyncProperty(noteArbitrary, async (note) => {
      await fixture.captures.saveNote(groupKey, note);

      expect(await exportJson(fixture)).toMatchObject([{ note }]);
    });
    await fc.assert(property, RUN_OPTIONS);
  });

  it('omits only the path fields when file names are off', async () => {
    const fixture = createCapturesFixture();
    await storeCapture(fixture);
    await waitForProcessing(fixture);
    const [{ mediaPath, originalPath, ...expectedRecord }] = await readAllCaptures(fixture);

    expect(await exportJson(fixture, { includeFileNames: false })).toEqual([expectedRecord]);
  });
});

it.each([
  ['CSV', exportCsvRows],
  ['JSON', exportJson],
])('writes 500 records to %s in order, with progress', async (_, exportRecords) => {
  const fixture = createCapturesFixture();
  for (let index = 0; index < 500; index++) await storeCapture(fixture, { pressedAtMs: 1.8e12 + index });
  const onProgress = jest.fn();

  const records = await exportRecords(fixture, { onProgress });

  expect(records.map((record) => Date.parse(record.createdAt) - 1.8e12)).toEqual([...Array(500).keys()]);
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

it('includes the first and last millisecond of a date range, in local time', async () => {
  const fixture = createCapturesFixture();
  for (const time of ['04-30T23:59:59.999', '05-01T00:00:00.000', '05-08T23:59:59.999', '05-09T00:00:00.000']) {
    await storeCapture(fixture, { pressedAtMs: Date.parse(`2027-${time}`), note: time });
  }

  const rows = await exportCsvRows(fixture, {
    scope: { type: 'range', range: { from: '2027-05-01', to: '2027-05-08' } },
  });

  expect(rows.map((row) => row.note)).toEqual(['05-01T00:00:00.000', '05-08T23:59:59.999']);
});

it('exports every frame of a selected burst and nothing else', async () => {
  const fixture = createCapturesFixture();
  await storeCapture(fixture);
  const { groupKey, keys } = await storeCapture(fixture, { frameCount: 3 });

  const rows = await exportCsvRows(fixture, { scope: { type: 'selection', groupKeys: [groupKey] } });

  expect(rows.map((row) => row.file)).toEqual(keys);
});

it('leaves out an unreadable record and reports it', async () => {
  const fixture = createCapturesFixture();
  const { keys } = await storeCapture(fixture, { frameCount: 2 });
  await waitForProcessing(fixture);
  fixture.keyValueStore.values.set(`capture:${keys[0]}`, '{');
  const exportSpy = jest.spyOn(fixture.exporter, 'exportRecords');

  expect(await exportJson(fixture)).toMatchObject([{ mediaPath: keys[1] }]);
  expect(await exportSpy.mock.results[0].value).toEqual({ unreadableCount: 1 });
});

it('shares nothing, leaves no partial file and keeps the records when a write fails', async () => {
  const fixture = createCapturesFixture();
  await storeCapture(fixture, { note: 'Stonechat' });
  const { openFile } = fixture.fileSystem;
  const writeBytes = jest.fn(() => {
    throw new Error('no space left');
  });
  fixture.fileSystem.openFile = async (path) => ({ ...(await openFile(path)), writeBytes });

  await expect(exportText(fixture)).rejects.toThrow('no space left');

  expect(fixture.shareSheet.sharedFiles).toEqual([]);
  expect(await fixture.fileSystem.listFileNames('cache')).toEqual([]);
  expect(await readAllCaptures(fixture)).toMatchObject([{ note: 'Stonechat' }]);
});

it('purges export files and jobs, and no other data, at the next start', async () => {
  const fixture = createCapturesFixture();
  const { key } = await storeCapture(fixture);
  await exportText(fixture);
  await fixture.fileSystem.writeFile('cache/other.mp4', new Uint8Array(1));
  const restarted = await restartFixture(fixture);

  await restarted.exporter.purgeExports();

  expect(await restarted.fileSystem.listFileNames('cache')).toEqual(['other.mp4']);
  expect(await restarted.keyValueStore.getAllKeys()).toEqual([`capture:${key}`]);
});
