import { createContext, useContext } from 'react';
import { PALETTES, type Palette } from './tokens';

export const PaletteContext = createContext(PALETTES.light);

export function useColors(): Palette {
  return useContext(PaletteContext);
}
