import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/components/ui/AppText';
import tw from '@/components/ui/tw';
import type { Capture } from '@/lib/captures/capture';
import { formatMediaSize } from '@/lib/captures/captureLabels';
import { formatShutter, formatZoom, LENS_LABELS } from '@/lib/format/cameraLabels';

type ExposureCardProps = { capture: Capture };

export default function ExposureCard({ capture }: ExposureCardProps): ReactNode {
  const { shutterS, iso, lens, zoom, width } = capture;
  const fields = [
    { label: 'Shutter', value: shutterS === null ? null : formatShutter(shutterS) },
    { label: 'ISO', value: iso },
    { label: 'Lens', value: lens === null || zoom === null ? null : `${LENS_LABELS[lens]} ${formatZoom(zoom)}` },
    { label: 'Size', value: width === 0 ? null : formatMediaSize(capture) },
  ];
  return (
    <View style={tw`flex-row flex-wrap gap-2 rounded-2xl bg-white px-2 py-2.5`}>
      {fields.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label} ${value ?? 'unknown'}`} style={tw`grow items-center`}>
          <AppText style={tw`font-semibold tabular-nums`}>{value ?? '–'}</AppText>
          <AppText tone="secondary" style={tw`text-xs`}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
