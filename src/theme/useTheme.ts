import { useColorScheme } from 'react-native';
import { usePreferencesStore } from '../stores/preferencesStore';
import { darkTheme, lightTheme, type Theme } from './colors';

export function useTheme(): Theme {
  const systemScheme = useColorScheme();
  const appearance = usePreferencesStore(state => state.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return scheme === 'dark' ? darkTheme : lightTheme;
}
