import {
  DefaultTheme,
  NavigationContainer,
  type DocumentTitleOptions,
  type Theme,
} from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { useTheme } from '../theme';

const DOCUMENT_TITLE: DocumentTitleOptions = {
  formatter: (_options, route) => `Orilla · ${route?.name}`,
};

interface NavigationProviderProps {
  children: ReactNode;
}

export default function NavigationProvider({
  children,
}: NavigationProviderProps): ReactElement {
  const { isDark, colors } = useTheme();
  const navigationTheme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.primary,
        background: colors.page,
        card: colors.page,
        text: colors.text,
        border: colors.hairline,
        notification: colors.error,
      },
    }),
    [isDark, colors],
  );

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={DOCUMENT_TITLE}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </NavigationContainer>
  );
}
