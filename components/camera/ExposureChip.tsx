import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import Chip from '@/components/ui/Chip';
import { useRuntime } from '@/hooks/useRuntime';
import { formatShutter, roundShutterToThirdStop } from '@/lib/format/cameraLabels';

/** The live shutter and ISO, in amber when the shutter is slower than the user's limit. */
export default function ExposureChip(): ReactNode {
  const { store } = useRuntime().exposure;
  const exposure = useStore(store, (state) => state.exposure);
  const isLowLight = useStore(store, (state) => state.isLowLight);
  if (exposure === null) return null;

  const shutterText = formatShutter(roundShutterToThirdStop(exposure.shutterS));
  const isoText = `ISO ${Math.round(exposure.iso)}`;
  const description = `Shutter ${shutterText}, ${isoText}`;
  return isLowLight ? (
    <Chip
      tone="warning"
      icon="warning"
      label={`Low light · ${shutterText}`}
      accessibilityLabel={`Low light. ${description}`}
    />
  ) : (
    <Chip tone="plain" label={`${shutterText} · ${isoText}`} accessibilityLabel={description} />
  );
}
