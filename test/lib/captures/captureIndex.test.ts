import { createCaptureIndex } from '@/lib/captures/captureIndex';

// In order of instant. The Honolulu capture is later than the Tokyo one, on an earlier local day.
const LONDON = '1809600000000_2027-05-06_aaaaaaaa';
const TOKYO = '1809730000000_2027-05-08_bbbbbbbb_trap-12345678';
const HONOLULU = '1809760000000_2027-05-07_cccccccc';

function createIndex() {
  return createCaptureIndex([`${TOKYO}_02.jpg`, `${HONOLULU}_01.mp4`, `${LONDON}_01.jpg`, `${TOKYO}_01.jpg`]);
}

it('lists groups newest first by instant, not by local day', () => {
  expect(createIndex().listGroupKeys({ limit: 10 })).toEqual([HONOLULU, TOKYO, LONDON]);
});

it('counts a burst once towards the limit', () => {
  expect(createIndex().listGroupKeys({ limit: 2 })).toEqual([HONOLULU, TOKYO]);
});

it('lists only the groups of one Trap session', () => {
  const trapSessionId = '00000000-0000-4000-8000-000012345678';

  expect(createIndex().listGroupKeys({ limit: 10, trapSessionId })).toEqual([TOKYO]);
});

it('inserts an older key in order, once', () => {
  const index = createIndex();

  index.addKey(`${LONDON}_02.jpg`);
  index.addKey(`${LONDON}_02.jpg`);

  expect(index.listKeysInGroup(LONDON)).toEqual([`${LONDON}_01.jpg`, `${LONDON}_02.jpg`]);
});

it('includes both end days of a range, by the local day of each capture', () => {
  const keys = createIndex().listKeysInRange({ from: '2027-05-06', to: '2027-05-07' });

  expect(keys).toEqual([`${LONDON}_01.jpg`, `${HONOLULU}_01.mp4`]);
});

it('returns a full range that contains every local day', () => {
  expect(createIndex().getFullRange()).toEqual({ from: '2027-05-06', to: '2027-05-08' });
});
