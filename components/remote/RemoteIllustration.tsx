import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import tw from '@/components/ui/tw';

const COLORS = {
  off: { backdrop: 'gray-100', body: 'gray-400', ring: 'gray-200', button: 'white', signal: 'gray-200' },
  on: { backdrop: 'emerald-100', body: 'gray-900', ring: 'emerald-400', button: 'white', signal: 'emerald-400' },
  pressed: { backdrop: 'emerald-300', body: 'gray-900', ring: 'white', button: 'emerald-400', signal: 'emerald-800' },
};

type RemoteIllustrationProps = { state: keyof typeof COLORS };

export default function RemoteIllustration({ state }: RemoteIllustrationProps): ReactNode {
  const { backdrop, body, ring, button, signal } = COLORS[state];
  return (
    <Svg width={148} height={148} viewBox="0 0 148 148">
      <Circle cx={74} cy={74} r={74} fill={tw.color(backdrop)} />
      <G transform="rotate(18 74 74)">
        <Path
          d="M62 31a20 20 0 0 1 24 0M55 22a32 32 0 0 1 38 0"
          fill="none"
          stroke={tw.color(signal)}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Rect x={46} y={39} width={56} height={92} rx={24} fill={tw.color(body)} />
        <Circle cx={74} cy={69} r={18} fill="none" stroke={tw.color(ring)} strokeWidth={3} />
        <Circle cx={74} cy={69} r={14} fill={tw.color(button)} />
        <Rect x={65} y={114} width={18} height={6} rx={3} fill={tw.color(backdrop)} />
      </G>
    </Svg>
  );
}
