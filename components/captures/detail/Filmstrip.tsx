import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import Thumbnail from '@/components/captures/Thumbnail';
import { useAppearance } from '@/components/ui/appearance';
import Touchable from '@/components/ui/Touchable';
import tw from '@/components/ui/tw';

import type { CaptureView } from './captureView';

const FRAME_SIZE = 52;
const EDGE_PADDING = 12;
const SELECTION_BORDERS = { light: 'border-emerald-700', dark: 'border-emerald-400' };

type FilmstripProps = { view: CaptureView };

/** The frames of a burst, scrolled so that the selected one is centred. */
export default function Filmstrip({ view }: FilmstripProps): ReactNode {
  const { entries, entry: selectedEntry, selectEntry } = view;
  const scrollViewRef = useRef<ScrollView>(null);
  const [stripWidth, setStripWidth] = useState(0);
  const isMotionReduced = useReducedMotion();
  const selectionBorder = SELECTION_BORDERS[useAppearance()];
  const selectedIndex = entries.indexOf(selectedEntry);

  useEffect(() => {
    if (stripWidth === 0) return;
    const frameCenter = EDGE_PADDING + (selectedIndex + 0.5) * FRAME_SIZE;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, frameCenter - stripWidth / 2), animated: !isMotionReduced });
  }, [selectedIndex, stripWidth, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label="Photos in this burst"
      showsHorizontalScrollIndicator={false}
      onLayout={(event) => setStripWidth(event.nativeEvent.layout.width)}
      style={tw`mt-2 grow-0`}
      contentContainerStyle={[tw`grow justify-center`, { paddingHorizontal: EDGE_PADDING }]}
    >
      {entries.map((entry, index) => (
        <Touchable
          key={entry.key}
          role="radio"
          aria-label={`Photo ${index + 1} of ${entries.length}`}
          aria-checked={index === selectedIndex}
          onPress={() => selectEntry(entry.key)}
          style={[
            tw`rounded-xl border-2 p-0.5 ${index === selectedIndex ? selectionBorder : 'border-transparent'}`,
            { width: FRAME_SIZE, height: FRAME_SIZE },
          ]}
        >
          <Thumbnail entry={entry} style={tw.style('flex-1 rounded-lg', index !== selectedIndex && 'opacity-70')} />
        </Touchable>
      ))}
    </ScrollView>
  );
}
