import { isCaptureKey } from '@/lib/captures/captureKey';
import { storeCapture, waitForProcessing } from '@/test/support/captureData';
import { createCapturesFixture, flushPromises, restartFixture } from '@/test/support/createCapturesFixture';
import { FAULT_TYPES, injectStorageFault } from '@/test/support/injectStorageFault';

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});
afterEach(() => jest.useRealTimers());

async function readEntries({ captures }) {
  const groupKeys = (await captures.loadIndex()).listGroupKeys({ limit: Infinity }).reverse();
  return (await Promise.all(groupKeys.map(captures.readGroup))).flat();
}

/** Every entry is intact and fully processed, and nothing else is stored. */
function expectConsistentStorage({ fileSystem, keyValueStore }, entries) {
  const intactEntry = { isRecordReadable: true, hasMediaFile: true, hasThumbnail: true };
  for (const entry of entries) expect(entry).toMatchObject(intactEntry);
  expect(keyValueStore.values.size).toBe(entries.length);
  expect(fileSystem.files.size).toBe(entries.length * 2);
}

/**
 * Starts from a stored two-frame burst with the note "Stonechat". Runs `runAction` once for each storage or file
 * operation that it makes, with a fault at that operation, then restarts. Returns what each restart found.
 */
async function runWithEachFault(faultType, runAction) {
  const outcomes = [];
  for (let faultIndex = 0; ; faultIndex++) {
    const fixture = createCapturesFixture();
    const burst = await storeCapture(fixture, { frameCount: 2, note: 'Stonechat', pressedAtMs: Date.now() - 60_000 });
    await waitForProcessing(fixture);
    const fault = injectStorageFault(fixture, faultType, faultIndex);
    let wasAcknowledged = false;
    runAction(fixture, burst).then(
      () => (wasAcknowledged = true),
      () => {},
    );
    await flushPromises();

    const restarted = await restartFixture(fixture);
    const entries = await readEntries(restarted);
    expectConsistentStorage(restarted, entries);
    const writtenKeys = [...fixture.fileSystem.files.keys()].map((path) => path.split('/')[1]).filter(isCaptureKey);
    outcomes.push({ entries, writtenKeys, wasAcknowledged });
    if (!fault.wasReached) return outcomes;
  }
}

describe.each(FAULT_TYPES)('a fault of type %s at each operation in turn', (faultType) => {
  it('loses no written photo and no earlier note during a save', async () => {
    const outcomes = await runWithEachFault(faultType, (fixture) => storeCapture(fixture, { frameCount: 2 }));

    expect(outcomes.length).toBeGreaterThan(20);
    for (const { entries, writtenKeys } of outcomes) {
      expect(entries.map((entry) => entry.key)).toEqual(writtenKeys);
      expect(entries[0].capture.note).toBe('Stonechat');
    }
  });

  it('leaves the old or the new note during an edit, and the new one once acknowledged', async () => {
    const outcomes = await runWithEachFault(faultType, ({ captures }, { groupKey }) =>
      captures.saveNote(groupKey, 'Whinchat'),
    );

    expect(outcomes.length).toBeGreaterThan(2);
    for (const { entries, wasAcknowledged } of outcomes) {
      const expectedNote = expect.stringMatching(wasAcknowledged ? /^Whinchat$/ : /^(Stonechat|Whinchat)$/);
      expect(entries.map((entry) => entry.capture.note)).toEqual([expectedNote, expectedNote]);
    }
  });

  it('leaves each capture intact or deleted during a deletion, and deleted once acknowledged', async () => {
    const outcomes = await runWithEachFault(faultType, ({ captures }, { keys }) => captures.deleteCaptures(keys));

    expect(outcomes.length).toBeGreaterThan(8);
    for (const { entries, wasAcknowledged } of outcomes) {
      for (const entry of entries) expect(entry.capture.note).toBe('Stonechat');
      if (wasAcknowledged) expect(entries).toEqual([]);
    }
  });
});
