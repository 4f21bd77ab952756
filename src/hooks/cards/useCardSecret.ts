import type { Confirmation } from '@orilla/contract/auth';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { createDeadline, type Deadline } from '../../utils/deadline';
import { showErrorToast } from '../../utils/showErrorToast';
import { useAppState } from '../useAppState';
import { useConfirmation } from '../useConfirmation';

const REVEAL_DURATION_MS = 30_000;

interface Reveal<Secret> {
  secret: Secret;
  deadline: Deadline;
}

export interface CardSecret<Secret> {
  /** Null while the secret must be masked. */
  reveal: Reveal<Secret> | null;
  revealSecret(): Promise<void>;
  hideSecret(): void;
}

/** Keeps the secret in component state: a query or a mutation would put it in a cache. */
export function useCardSecret<Secret>(
  fetchSecret: (confirmation: Confirmation) => Promise<Secret>,
  confirmationTitle: string,
): CardSecret<Secret> {
  const runConfirmed = useConfirmation();
  const appState = useAppState();
  const isFocused = useIsFocused();
  const [reveal, setReveal] = useState<Reveal<Secret> | null>(null);
  const hideSecret = useCallback(() => setReveal(null), []);

  if (reveal && (!isFocused || appState === 'background')) {
    setReveal(null);
  }
  // Only the change to `inactive` discards the secret. It may arrive while the app is
  // still inactive behind the closing biometric prompt.
  useEffect(() => {
    if (appState === 'inactive') {
      hideSecret();
    }
  }, [appState, hideSecret]);

  async function revealSecret(): Promise<void> {
    try {
      const secret = await runConfirmed(fetchSecret, {
        title: confirmationTitle,
      });
      if (secret) {
        setReveal({ secret, deadline: createDeadline(REVEAL_DURATION_MS) });
      }
    } catch (error) {
      showErrorToast(error);
    }
  }

  return {
    reveal: appState === 'inactive' ? null : reveal,
    revealSecret,
    hideSecret,
  };
}
