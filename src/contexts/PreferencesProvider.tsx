import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { i18n } from '../i18n';
import { usePreferencesStore } from '../stores/preferencesStore';
import FormatProvider from './FormatProvider';
import ThemeProvider from './ThemeProvider';

interface PreferencesProviderProps {
  children: ReactNode;
}

/** Loads the preferences first, so that a hidden balance is never drawn. */
export default function PreferencesProvider({
  children,
}: PreferencesProviderProps): ReactElement {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    async function loadPreferences(): Promise<void> {
      await usePreferencesStore.persist.rehydrate();
      setIsLoaded(true);
    }
    void loadPreferences();
  }, []);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider>
        <FormatProvider>{isLoaded && children}</FormatProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
}
