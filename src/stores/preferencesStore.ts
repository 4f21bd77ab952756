import { LOCALES, type Locale } from '@orilla/contract/common';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { findBestLanguageTag } from 'react-native-localize';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
type Appearance = (typeof APPEARANCES)[number];

interface PreferencesState {
  language: Locale;
  appearance: Appearance;
  hideBalances: boolean;
  setLanguage(language: Locale): void;
  setAppearance(appearance: Appearance): void;
  toggleHideBalances(): void;
}

/** Preferences belong to the device, so they outlive a session. */
export const usePreferencesStore = create<PreferencesState>()(
  persist(
    set => ({
      language: findBestLanguageTag(LOCALES)?.languageTag ?? 'en',
      appearance: 'system',
      hideBalances: false,
      setLanguage: language => set({ language }),
      setAppearance: appearance => set({ appearance }),
      toggleHideBalances: () =>
        set(state => ({ hideBalances: !state.hideBalances })),
    }),
    {
      name: 'preferences',
      skipHydration: true,
      storage: createJSONStorage(() => createAsyncStorage('device')),
    },
  ),
);
