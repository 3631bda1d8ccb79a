import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import RowContent, { type RowContentProps } from '@/components/ui/RowContent';
import Touchable from '@/components/ui/Touchable';
import tw from '@/components/ui/tw';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';
import { describePrecision } from '@/lib/location/locationLabels';
import type { PermissionName } from '@/lib/services/permissions';

const ROWS: Record<PermissionName, RowContentProps> = {
  camera: { title: 'Camera', subtitle: 'To see through your scope', icon: { name: 'camera', color: 'emerald-600' } },
  microphone: { title: 'Microphone', subtitle: 'For sound in your clips', icon: { name: 'mic', color: 'orange-500' } },
  photoLibrary: {
    title: 'Photo library',
    subtitle: 'To add captures, never read',
    icon: { name: 'images', color: 'blue-500' },
  },
  location: {
    title: 'Location (optional)',
    subtitle: 'To record where you were',
    icon: { name: 'location', color: 'indigo-500' },
  },
};

type PermissionRowProps = { name: PermissionName };

export default function PermissionRow({ name }: PermissionRowProps): ReactNode {
  const { permissions } = useRuntime();
  const status = useStore(permissions.store, (state) => state[name]);
  const precisionM = useSettings((settings) => settings.precisionM);
  const { title, icon } = ROWS[name];
  const subtitle =
    name === 'location' && precisionM > 0 ? `Rounded ${describePrecision(precisionM)}` : ROWS[name].subtitle;
  const isDenied = status === 'denied';

  return (
    <RowContent title={title} subtitle={subtitle} icon={icon}>
      {status === 'granted' ? (
        <View accessible role="img" aria-label={`${title} allowed`}>
          <Icon name="checkmark-circle" size={26} color="emerald-600" />
        </View>
      ) : (
        <Touchable
          aria-label={isDenied ? `${title} is off. Turn on in your phone’s settings` : `Allow ${title}`}
          onPress={() => (isDenied ? permissions.openSystemSettings() : permissions.requestPermission(name))}
        >
          <View style={tw`rounded-full px-3.5 py-2 ${isDenied ? 'bg-amber-50' : 'bg-emerald-50'}`}>
            <AppText style={tw`text-sm font-semibold ${isDenied ? 'text-amber-800' : 'text-emerald-700'}`}>
              {isDenied ? 'Turn on' : 'Allow'}
            </AppText>
          </View>
        </Touchable>
      )}
    </RowContent>
  );
}
