import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { THEMES, type SurfaceKind, type Theme } from './tokens/themes';

export const SurfaceContext = createContext<SurfaceKind>('page');

export function useScheme(): 'dark' | 'light' {
  return useColorScheme() === 'light' ? 'light' : 'dark';
}

/** Returns the colours for the system scheme on `surface`, by default the enclosing one. */
export function useColors(surface?: SurfaceKind): Theme {
  const enclosingSurface = use(SurfaceContext);
  return THEMES[useScheme()][surface ?? enclosingSurface];
}
