import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import tw from './tw';

export type IconName = keyof typeof Ionicons.glyphMap;

/** `color` is a Tailwind colour name, such as `emerald-700`. */
type IconProps = { name: IconName; size: number; color: string };

export default function Icon({ name, size, color }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={tw.color(color)} />;
}
