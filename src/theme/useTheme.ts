import { createContext, useContext } from 'react';
import { lightTheme, type Theme } from './colors';

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
