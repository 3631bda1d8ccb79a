import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import AppText from '@/components/ui/AppText';
import tw from '@/components/ui/tw';
import { useSettings } from '@/hooks/useSettings';

const FOLDED_WING = 'M27 24C21 24 16 29 14 33C20 33 27 31 27 24Z';
const RAISED_WING = 'M27 25C26 17 21 11 14 8C13 16 16 24 21 29Z';
const LOWERED_WING = 'M27 25C27 33 24 39 18 43C16 37 17 31 20 27Z';

/** A take-off that is almost over by the time of the press. */
const FRAMES = [
  { transform: 'translate(0 0)', wing: FOLDED_WING },
  { transform: 'rotate(14 24 36)', wing: FOLDED_WING },
  { transform: 'translate(1 -2) rotate(8 24 28)', wing: RAISED_WING },
  { transform: 'translate(5 -8) rotate(14 24 28)', wing: LOWERED_WING },
  { transform: 'translate(12 -8) rotate(16 24 28)', wing: RAISED_WING },
  { transform: 'translate(28 -17) rotate(16 24 28)', wing: LOWERED_WING },
];

export default function PrerollIllustration(): ReactNode {
  const prerollSeconds = useSettings((settings) => settings.prerollSeconds);
  return (
    <View style={tw`gap-2 rounded-2xl bg-white p-4`}>
      <View aria-hidden style={tw`flex-row gap-1`}>
        {FRAMES.map(({ transform, wing }, index) => {
          const isPressFrame = index === FRAMES.length - 1;
          return (
            <View
              key={transform}
              style={tw.style(
                'aspect-square flex-1 overflow-hidden rounded-xl border-2 bg-sky-100',
                isPressFrame ? 'border-emerald-700' : 'border-sky-100',
                !isPressFrame && prerollSeconds === 0 && 'opacity-25',
              )}
            >
              <Svg width="100%" height="100%" viewBox="0 0 48 48">
                <Path
                  d="M0 42C14 38 28 37 44 39"
                  stroke={tw.color('amber-800')}
                  strokeWidth={2.5}
                  strokeLinecap="round"
                  fill="none"
                />
                <G transform={transform}>
                  <Path d="M35 17L41 19.5L35 21.5Z" fill={tw.color('amber-500')} />
                  <Path
                    d="M6 36L17 27C20 23 23 22 24 19C25 12 36 12 36 20C36 23 35 24 35 27C34 35 25 38 17 34L8 39Z"
                    fill={tw.color('emerald-600')}
                  />
                  <Path d={wing} fill={tw.color('emerald-800')} />
                  <Circle cx={31} cy={18.5} r={1.8} fill={tw.color('emerald-950')} stroke="white" strokeWidth={0.9} />
                </G>
              </Svg>
            </View>
          );
        })}
      </View>
      <View style={tw`flex-row justify-between`}>
        <AppText tone="secondary" style={tw`text-sm`}>
          {prerollSeconds === 0 ? 'Not kept' : `${prerollSeconds} s earlier`}
        </AppText>
        <AppText tone="accent" style={tw`text-sm font-semibold`}>
          You press
        </AppText>
      </View>
    </View>
  );
}
