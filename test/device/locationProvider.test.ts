import { getCurrentPositionAsync } from 'expo-location';

import { deviceLocationProvider } from '@/device/locationProvider';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 50.7, longitude: -1.8, altitude: 12 } })),
}));

it('returns only the latitude and longitude', async () => {
  expect(await deviceLocationProvider.getCoordinates()).toEqual({ lat: 50.7, lon: -1.8 });
});

it('never lets Android show its location settings dialog', async () => {
  await deviceLocationProvider.getCoordinates();

  expect(getCurrentPositionAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});
