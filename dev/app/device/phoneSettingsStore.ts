import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import {
  DEFAULT_PHONE_SETTINGS,
  type PhoneSettingsMessage,
} from './PhoneSettings';

export const phoneSettingsStore = createStore(
  persist(() => DEFAULT_PHONE_SETTINGS, {
    name: 'phone-settings',
    storage: createJSONStorage(() => sessionStorage),
  }),
);

export function listenForPhoneSettings(): void {
  window.addEventListener(
    'message',
    ({ source, data }: MessageEvent<PhoneSettingsMessage | undefined>) => {
      const isTrustedSource = source === window || source === window.parent;
      if (isTrustedSource && data?.type === 'phone-settings') {
        phoneSettingsStore.setState(data.settings);
      }
    },
  );
}
