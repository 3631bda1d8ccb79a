import { useAppearance, type Appearance } from './appearance';

export type ButtonVariant = 'primary' | 'secondary' | 'contrast' | 'destructive' | 'destructiveSecondary';

type ButtonColors = { background: string; foreground: string };

const COLORS: Record<Appearance, Record<ButtonVariant, ButtonColors>> = {
  light: {
    primary: { background: 'emerald-700', foreground: 'white' },
    secondary: { background: 'gray-200/70', foreground: 'gray-700' },
    contrast: { background: 'gray-900', foreground: 'white' },
    destructive: { background: 'red-600', foreground: 'white' },
    destructiveSecondary: { background: 'gray-200/70', foreground: 'red-700' },
  },
  dark: {
    primary: { background: 'emerald-400', foreground: 'emerald-950' },
    secondary: { background: 'gray-800', foreground: 'white' },
    contrast: { background: 'white', foreground: 'gray-900' },
    destructive: { background: 'red-600', foreground: 'white' },
    destructiveSecondary: { background: 'gray-800', foreground: 'red-400' },
  },
};

export function useButtonColors(variant: ButtonVariant): ButtonColors {
  return COLORS[useAppearance()][variant];
}
