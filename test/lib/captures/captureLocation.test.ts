import { PHOTO_BYTES, readAllCaptures, storeCapture, waitForProcessing } from '@/test/support/captureData';
import { createCapturesFixture, flushPromises } from '@/test/support/createCapturesFixture';

const FIX = { lat: 50.7312345, lon: -1.7543219 };
const NO_LOCATION = { lat: null, lon: null, precisionM: null };

function deferFix({ locationProvider }) {
  let resolveFix;
  jest.spyOn(locationProvider, 'getCoordinates').mockReturnValue(new Promise((resolve) => (resolveFix = resolve)));
  return () => resolveFix(FIX);
}

afterEach(() => jest.useRealTimers());

it.each([50, 200, 1000, 5000])('never writes an exact coordinate at precisionM %d', async (precisionM) => {
  const fixture = createCapturesFixture({ settings: { precisionM } });
  fixture.locationProvider.store.setState({ coordinates: FIX });
  const writeSpies = [jest.spyOn(fixture.keyValueStore, 'setItem'), jest.spyOn(fixture.keyValueStore, 'multiSet')];

  const { key } = await storeCapture(fixture);
  await waitForProcessing(fixture);

  const writtenText = JSON.stringify(writeSpies.map((spy) => spy.mock.calls));
  expect(writtenText).toContain(`precisionM\\":${precisionM}`);
  expect(writtenText).not.toMatch(/50\.73123|1\.75432/);
  expect(fixture.fileSystem.files.get(`media/${key}`)).toEqual(PHOTO_BYTES);
});

it('stores the unrounded fix at the exact precision', async () => {
  const fixture = createCapturesFixture({ settings: { precisionM: -1 } });
  fixture.locationProvider.store.setState({ coordinates: FIX });

  await storeCapture(fixture);
  await flushPromises();

  expect(await readAllCaptures(fixture)).toMatchObject([{ ...FIX, precisionM: -1 }]);
});

it.each([
  ['the precision is off', { settings: { precisionM: 0 } }],
  ['location access is denied', { permissions: { location: 'denied' } }],
])('requests no fix when %s', async (_, options) => {
  const fixture = createCapturesFixture(options);

  await storeCapture(fixture);

  expect(fixture.locationProvider.store.getState().requestCount).toBe(0);
  expect(await readAllCaptures(fixture)).toMatchObject([NO_LOCATION]);
});

it('requests one fix for a whole burst', async () => {
  const fixture = createCapturesFixture();

  await storeCapture(fixture, { frameCount: 11 });

  expect(fixture.locationProvider.store.getState().requestCount).toBe(1);
});

it('adds a slow fix to the records that were saved before it', async () => {
  const fixture = createCapturesFixture();
  const deliverFix = deferFix(fixture);
  await storeCapture(fixture, { frameCount: 2, note: 'Stonechat' });

  deliverFix();
  await flushPromises();

  const expectedFields = { precisionM: 200, note: 'Stonechat' };
  expect(await readAllCaptures(fixture)).toMatchObject([expectedFields, expectedFields]);
});

it('does not restore a deleted capture when its fix arrives', async () => {
  const fixture = createCapturesFixture();
  const deliverFix = deferFix(fixture);
  await fixture.captures.deleteCaptures((await storeCapture(fixture)).keys);

  deliverFix();
  await flushPromises();

  expect(fixture.keyValueStore.values.size).toBe(0);
});

it('ignores a fix that arrives after the 20 s timeout', async () => {
  jest.useFakeTimers();
  const fixture = createCapturesFixture();
  const deliverFix = deferFix(fixture);
  await storeCapture(fixture);

  await jest.advanceTimersByTimeAsync(20_000);
  deliverFix();
  await jest.advanceTimersByTimeAsync(0);

  expect(await readAllCaptures(fixture)).toMatchObject([NO_LOCATION]);
});

it('saves the capture without a location or a message when the fix fails', async () => {
  const fixture = createCapturesFixture();
  fixture.locationProvider.store.setState({ behavior: 'failure' });

  await storeCapture(fixture);
  await flushPromises();

  expect(await readAllCaptures(fixture)).toMatchObject([NO_LOCATION]);
  expect(fixture.notices).toEqual([]);
});

it('removes the location from every frame of a burst', async () => {
  const fixture = createCapturesFixture();
  const { groupKey } = await storeCapture(fixture, { frameCount: 2 });

  await fixture.captures.removeLocation(groupKey);

  expect(await readAllCaptures(fixture)).toMatchObject([NO_LOCATION, NO_LOCATION]);
});
