import { Gesture, type SimultaneousGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { changeRing, computeDragChange, findHandle } from '@/lib/eyepiece/editCircle';
import type { Circle } from '@/lib/geometry/circle';
import type { Point, Size } from '@/lib/geometry/rect';

/** Drags and pinches `ring` on the UI thread, and calls `onCommit` when the fingers lift. */
export function useRingGesture(
  ring: SharedValue<Circle>,
  previewSize: Size,
  onCommit: (ring: Circle) => void,
): SimultaneousGesture {
  const handle = useSharedValue<Point | null>(null);

  const drag = Gesture.Pan()
    .withTestId('eyepiece-drag')
    .minDistance(2)
    .averageTouches(true)
    .onBegin(({ x, y }) => handle.set(findHandle(ring.get(), { x, y })))
    .onChange(({ changeX, changeY }) => {
      ring.set(changeRing(ring.get(), computeDragChange(handle.get(), { x: changeX, y: changeY }), previewSize));
    })
    .onEnd(() => scheduleOnRN(onCommit, ring.get()));

  const pinch = Gesture.Pinch()
    .withTestId('eyepiece-pinch')
    .onStart(() => handle.set(null))
    .onChange(({ scaleChange }) => {
      ring.set(changeRing(ring.get(), { growth: ring.get().r * (scaleChange - 1) }, previewSize));
    })
    .onEnd(() => scheduleOnRN(onCommit, ring.get()));

  return Gesture.Simultaneous(drag, pinch);
}
