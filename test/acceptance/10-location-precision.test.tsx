import { renderApp } from '@/test/support/renderApp';
import { pressAndWait } from '@/test/support/renderCaptures';
import { getStoredCaptures } from '@/test/support/storedRecords';

it('stores coordinates on the 200 m grid, with precisionM 200', async () => {
  const services = await renderApp({ settings: { precisionM: 200 } });
  services.locationProvider.store.setState({ coordinates: { lat: 50.7312345, lon: -1.7543219 } });

  await pressAndWait('button', 'Take photo');

  // Row 28,237 of 50,094 from the equator to the pole, and column 62,797 of 126,830 from the antimeridian.
  expect(getStoredCaptures(services)).toMatchObject([{ lat: 50.731225, lon: -1.754159, precisionM: 200 }]);
});
