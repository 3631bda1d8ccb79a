import { useEffect, type ReactNode } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import tw from '@/components/ui/tw';
import { useRuntime } from '@/hooks/useRuntime';
import { denormalizeRect, FULL_FRAME, type Size } from '@/lib/geometry/rect';
import { interpolateRects } from '@/lib/geometry/rectTransforms';

import TrackingBoxOutline from './TrackingBoxOutline';

const MOVE_TIME_CONSTANT_MS = 35;
const ACQUIRE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };
const FADE_TIMING = { duration: 260 };
const ACQUIRE_SCALE = 1.25;

type TrackingBoxProps = { previewSize: Size };

/** Each track update is written to shared values, so the box moves on the UI thread without a React render. */
export default function TrackingBox({ previewSize }: TrackingBoxProps): ReactNode {
  const { tracking } = useRuntime();
  const hasTrack = useStore(tracking.store, (state) => state.hasTrack);
  const isMotionReduced = useReducedMotion();
  const trackedBox = useSharedValue(FULL_FRAME);
  const drawnBox = useSharedValue(FULL_FRAME);
  const opacity = useSharedValue(0);
  const scale = useSharedValue(1);

  useEffect(() => {
    let isVisible = false;
    return tracking.addTrackListener(({ track }) => {
      if (track) trackedBox.set(track.box);
      if (!track && isVisible) opacity.set(withTiming(0, FADE_TIMING));
      if (track && !isVisible) {
        drawnBox.set(track.box);
        scale.set(ACQUIRE_SCALE);
        scale.set(withTiming(1, ACQUIRE_TIMING));
        opacity.set(withTiming(1, ACQUIRE_TIMING));
      }
      isVisible = track !== null;
    });
  }, [tracking, trackedBox, drawnBox, opacity, scale]);

  const easingLoop = useFrameCallback(({ timeSincePreviousFrame }) => {
    const fraction = isMotionReduced ? 1 : 1 - Math.exp(-(timeSincePreviousFrame ?? 0) / MOVE_TIME_CONSTANT_MS);
    drawnBox.set(interpolateRects(drawnBox.get(), trackedBox.get(), fraction));
  }, false);
  useEffect(() => easingLoop.setActive(hasTrack), [easingLoop, hasTrack]);

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = denormalizeRect(drawnBox.get(), previewSize);
    return { left: x, top: y, width, height, opacity: opacity.get(), transform: [{ scale: scale.get() }] };
  });

  return (
    <Animated.View
      testID="tracking-box"
      accessible
      role="img"
      aria-label="Tracked bird"
      aria-hidden={!hasTrack}
      style={[tw`pointer-events-none absolute`, animatedStyle]}
    >
      <TrackingBoxOutline />
    </Animated.View>
  );
}
