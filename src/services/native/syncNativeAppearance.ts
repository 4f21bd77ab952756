import { Appearance } from 'react-native';
import { usePreferencesStore } from '../../stores/preferencesStore';

/** Makes what the system draws, such as dialogs and share sheets, follow the app's theme. */
export function syncNativeAppearance(): void {
  usePreferencesStore.subscribe(({ appearance }, previousState) => {
    if (appearance !== previousState.appearance) {
      Appearance.setColorScheme(
        appearance === 'system' ? 'unspecified' : appearance,
      );
    }
  });
}
