import { authRoutes } from '@orilla/contract/auth';
import { profileRoutes, type PersonalDetails } from '@orilla/contract/profile';
import { useState } from 'react';
import { useApi } from '../../contexts/ApiContext';
import { hasErrorCode } from '../../services/hasErrorCode';
import { useLanguage } from '../useLanguage';

interface ProfileCreation {
  /** Set once the profile exists with this PIN. */
  acceptedPin: string | null;
  createProfile(pin: string): Promise<void>;
}

export function useCreateProfile(details: PersonalDetails): ProfileCreation {
  const api = useApi();
  const locale = useLanguage();
  const [acceptedPin, setAcceptedPin] = useState<string | null>(null);

  async function createProfile(pin: string): Promise<void> {
    try {
      await api.request(profileRoutes.createProfile, {
        body: { ...details, pin, locale },
      });
    } catch (error) {
      if (!hasErrorCode(error, 'profile_exists')) {
        throw error;
      }
      // An earlier attempt succeeded, but its response was lost.
      await api.request(authRoutes.confirmSession, {
        body: { confirmation: { pin } },
      });
    }
    setAcceptedPin(pin);
  }

  return { acceptedPin, createProfile };
}
