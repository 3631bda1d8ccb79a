import { Accuracy, getCurrentPositionAsync } from 'expo-location';

import type { LocationProvider } from '@/lib/services/locationProvider';

export const deviceLocationProvider: LocationProvider = {
  async getCoordinates() {
    const { coords } = await getCurrentPositionAsync({
      // Lower accuracies rely on Wi-Fi and cell towers, which a remote site may lack.
      accuracy: Accuracy.High,
      // Android's settings dialog would cover an unattended Trap.
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
