import type { Locale } from '@orilla/contract/common';
import { usePreferencesStore } from '../stores/preferencesStore';

export function useLanguage(): Locale {
  return usePreferencesStore(state => state.language);
}
