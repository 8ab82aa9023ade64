import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Palette } from './palettes';

export const SchemeContext = createContext<keyof typeof PALETTES>('dark');

export const usePalette = (): Palette => PALETTES[use(SchemeContext)];

/** Builds a style sheet once for each theme, and returns the hook that picks between them. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T): () => T {
  const sheets = {
    dark: StyleSheet.create(build(PALETTES.dark)),
    light: StyleSheet.create(build(PALETTES.light)),
  };
  return function useStyles() {
    return sheets[use(SchemeContext)];
  };
}
