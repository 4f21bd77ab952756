import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { usePreferencesStore } from '../stores/preferencesStore';
import { darkTheme, lightTheme, ThemeContext } from '../theme';

interface ThemeProviderProps {
  children: ReactNode;
}

export default function ThemeProvider({
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const appearance = usePreferencesStore(state => state.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
      {children}
    </ThemeContext>
  );
}
