import { createContext, use } from 'react';

/** Camera screens are dark, so that they do not dazzle at the eyepiece. The other screens are light. */
export type Appearance = 'light' | 'dark';

export const AppearanceContext = createContext<Appearance>('light');

export function useAppearance(): Appearance {
  return use(AppearanceContext);
}
