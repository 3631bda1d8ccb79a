import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/ui/AppText';
import ConfirmSheet from '@/components/ui/ConfirmSheet';
import Touchable from '@/components/ui/Touchable';
import tw from '@/components/ui/tw';
import { useRuntime } from '@/hooks/useRuntime';
import { getGroupKey } from '@/lib/captures/captureKey';
import type { CaptureEntry } from '@/lib/captures/readGroup';
import { describePrecision, formatCoordinates } from '@/lib/location/locationLabels';

type LocationRowProps = { entry: CaptureEntry; isBurst: boolean };

export default function LocationRow({ entry, isBurst }: LocationRowProps): ReactNode {
  const { captures, notifier } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const { kind, lat, lon, precisionM } = entry.capture;
  const location = lat === null || lon === null || precisionM === null ? null : { lat, lon, precisionM };

  function removeLocation(): void {
    setIsConfirming(false);
    captures
      .removeLocation(getGroupKey(entry.key))
      .catch((error) => notifier.showError('Could not remove the location. Try again.', error));
  }

  return (
    <View style={tw`flex-row items-center px-4`}>
      <View accessible style={tw`flex-1 py-2.5 pr-3`}>
        <AppText tone="secondary" style={tw`text-xs`}>
          {location ? `Location, ${describePrecision(location.precisionM)}` : 'Location'}
        </AppText>
        <AppText tone={location ? 'primary' : 'secondary'}>
          {location ? formatCoordinates(location) : 'None recorded'}
        </AppText>
      </View>
      {location && (
        <Touchable aria-label="Remove location" onPress={() => setIsConfirming(true)}>
          <AppText style={tw`font-medium text-red-600`}>Remove</AppText>
        </Touchable>
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title="Remove the location?"
        message={`This ${isBurst ? 'burst' : kind} will have no location in Eyering or in later exports. It cannot be added back.`}
        confirmLabel="Remove for good"
        onConfirm={removeLocation}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}
