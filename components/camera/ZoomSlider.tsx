import type { ReactNode } from 'react';

import { useCameraState } from '@/hooks/useCameraState';
import { useRuntime } from '@/hooks/useRuntime';
import { getMaxZoom } from '@/lib/camera/cameraState';
import { formatZoom } from '@/lib/format/cameraLabels';

import SliderRow from './SliderRow';

export default function ZoomSlider(): ReactNode {
  const { camera } = useRuntime();
  const zoom = useCameraState((state) => state.zoom);
  const maxZoom = useCameraState(getMaxZoom);
  return (
    <SliderRow
      label="Zoom"
      startLabel={formatZoom(1)}
      endLabel={formatZoom(maxZoom)}
      value={zoom}
      valueText={formatZoom(zoom)}
      minimum={1}
      maximum={maxZoom}
      step={0.1}
      onChange={camera.setZoom}
    />
  );
}
