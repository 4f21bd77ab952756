import { useEffect } from 'react';
import { useDevice } from '../../contexts/DeviceContext';
import { useProfile } from '../useProfile';

/** Attaches the profile id to crash reports. `SessionProvider` removes it at sign-out. */
export function useCrashReportProfile(): void {
  const { crashReporter } = useDevice();
  const profileId = useProfile().data?.id;

  useEffect(() => {
    if (profileId) {
      crashReporter.setProfileId(profileId);
    }
  }, [crashReporter, profileId]);
}
