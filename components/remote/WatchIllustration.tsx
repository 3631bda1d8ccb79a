import type { ReactNode } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';

import tw from '@/components/ui/tw';

const COLORS = {
  connected: { backdrop: 'emerald-100', strap: 'emerald-700', ring: 'emerald-400', button: 'white', dot: 'red-500' },
  disconnected: { backdrop: 'gray-100', strap: 'gray-300', ring: 'gray-600', button: 'gray-500', dot: 'gray-500' },
};

type WatchIllustrationProps = { isConnected: boolean };

export default function WatchIllustration({ isConnected }: WatchIllustrationProps): ReactNode {
  const { backdrop, strap, ring, button, dot } = isConnected ? COLORS.connected : COLORS.disconnected;
  return (
    <Svg width={148} height={148} viewBox="0 0 148 148">
      <Circle cx={74} cy={74} r={74} fill={tw.color(backdrop)} />
      <Rect x={52} y={12} width={44} height={124} rx={10} fill={tw.color(strap)} />
      <Rect x={108} y={54} width={8} height={17} rx={3} fill={tw.color('gray-600')} />
      <Rect x={37} y={29} width={74} height={90} rx={22} fill={tw.color('gray-900')} />
      <Circle cx={74} cy={63} r={18} fill="none" stroke={tw.color(ring)} strokeWidth={3} />
      <Circle cx={74} cy={63} r={14} fill={tw.color(button)} />
      <Rect x={51} y={90} width={46} height={16} rx={8} fill={tw.color('gray-700')} />
      <Circle cx={61} cy={98} r={3} fill={tw.color(dot)} />
      <Rect x={68} y={96} width={21} height={4} rx={2} fill={tw.color(button)} />
    </Svg>
  );
}
