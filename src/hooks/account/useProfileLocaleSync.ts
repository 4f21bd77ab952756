import type { Locale } from '@orilla/contract/common';
import { profileRoutes } from '@orilla/contract/profile';
import { walletRoutes } from '@orilla/contract/wallets';
import { useEffect, useState } from 'react';
import { useApiMutation } from '../useApiMutation';
import { useIsOnline } from '../useIsOnline';
import { useLanguage } from '../useLanguage';
import { useProfile } from '../useProfile';

/** Has the server write e-mails and status messages in the app's language. */
export function useProfileLocaleSync(): void {
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { data: profile } = useProfile();
  // Preferred to the profile's, so that two devices don't overwrite each other in a loop.
  const [savedLocale, setSavedLocale] = useState<Locale>();
  const serverLocale = savedLocale ?? profile?.locale;
  const { mutate } = useApiMutation(profileRoutes.updateProfile, {
    invalidates: [profileRoutes.getProfile.path, walletRoutes.listWallets.path],
    onSuccess: ({ locale }) => setSavedLocale(locale),
  });

  useEffect(() => {
    if (isOnline && serverLocale && serverLocale !== language) {
      mutate({ body: { locale: language } });
    }
  }, [isOnline, serverLocale, language, mutate]);
}
