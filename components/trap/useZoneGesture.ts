import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point, Rect, Size } from '@/lib/geometry/rect';
import { dragZone } from '@/lib/trap/editZone';

/** A shorter movement is left to the preview's tap gesture, which focuses. */
const MIN_DRAG_DISTANCE = 16;
/** Half of a corner's touch target, in points. */
const CORNER_TOLERANCE = 28;

/** Edits `shownZone` on the UI thread, and calls `onCommit` when the finger lifts. */
export function useZoneGesture(
  zone: Rect | null,
  { width, height }: Size,
  onCommit: (zone: Rect) => void,
): { gesture: PanGesture; shownZone: SharedValue<Rect | null> } {
  const shownZone = useSharedValue(zone);
  const start = useSharedValue<Point>({ x: 0, y: 0 });
  const cornerTolerance = { width: CORNER_TOLERANCE / width, height: CORNER_TOLERANCE / height };

  useEffect(() => shownZone.set(zone), [shownZone, zone]);

  const gesture = Gesture.Pan()
    .withTestId('trap-zone-drag')
    .minDistance(MIN_DRAG_DISTANCE)
    .maxPointers(1)
    .onBegin(({ x, y }) => start.set({ x: x / width, y: y / height }))
    .onUpdate(({ x, y }) =>
      shownZone.set(dragZone(zone, start.get(), { x: x / width, y: y / height }, cornerTolerance)),
    )
    .onEnd(({ x, y }, isCompleted) => {
      // A second finger cancels the drag, because it starts a pinch.
      if (!isCompleted) return shownZone.set(zone);
      scheduleOnRN(onCommit, dragZone(zone, start.get(), { x: x / width, y: y / height }, cornerTolerance));
    });

  return { gesture, shownZone };
}
