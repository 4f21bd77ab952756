import {
  DefaultTheme,
  NavigationContainer,
  useNavigationIndependentTree,
  type DocumentTitleOptions,
  type Theme,
} from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { useIsAppLocked } from '../hooks/auth/useIsAppLocked';
import { useTheme } from '../theme';

interface NavigationProviderProps {
  children: ReactNode;
}

export default function NavigationProvider({
  children,
}: NavigationProviderProps): ReactElement {
  const { isDark, colors } = useTheme();
  const isLockNavigator = useNavigationIndependentTree();
  const documentTitle: DocumentTitleOptions = {
    // Only the visible one of the two containers sets the title.
    enabled: useIsAppLocked() === isLockNavigator,
    formatter: (_options, route) =>
      route ? `Orilla · ${route.name}` : 'Orilla',
  };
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
    <NavigationContainer theme={navigationTheme} documentTitle={documentTitle}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </NavigationContainer>
  );
}
