import {
  exchangeRoutes,
  QUOTE_VALIDITY_SECONDS,
  type Quote,
  type QuoteRequest,
} from '@orilla/contract/exchange';
import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useApi } from '../../contexts/ApiContext';
import { createDeadline, type Deadline } from '../../utils/deadline';
import { useIsExpired } from './useDeadline';

export const QUOTE_VALIDITY_MS = QUOTE_VALIDITY_SECONDS * 1000;
const DEBOUNCE_MS = 250;
/** A tap meant for the expired quote must not confirm its replacement. */
const REFRESH_DELAY_MS = 1500;

interface TimedQuote extends Quote {
  /** Replaces `expiresAt`, which cannot be compared with the device's clock. */
  deadline: Deadline;
}

export interface LiveQuote {
  status: 'idle' | 'loading' | 'valid' | 'expired' | 'error';
  /** The unexpired quote for the current request, the only one that may be confirmed. */
  quote: TimedQuote | undefined;
  error: Error | null;
  refresh(): void;
}

interface LiveQuoteOptions {
  /** Suspends requests, so that a quote is not replaced while it is being confirmed. */
  isPaused: boolean;
}

/** Keeps a server quote for `request`, which must be memoised; null requests none. */
export function useLiveQuote(
  request: QuoteRequest | null,
  { isPaused }: LiveQuoteOptions,
): LiveQuote {
  const api = useApi();
  const { data, error, variables, mutate, reset } = useMutation({
    mutationFn: async (body: QuoteRequest): Promise<TimedQuote> => {
      // Starting before the request keeps the countdown within the server's.
      const deadline = createDeadline(QUOTE_VALIDITY_MS);
      const quote = await api.request(exchangeRoutes.createQuote, { body });
      return { ...quote, deadline };
    },
    gcTime: 0,
  });
  const isExpired = useIsExpired(data?.deadline);
  const isCurrent = variables === request;

  useFocusEffect(
    useCallback(() => {
      if (request === null || isPaused || (isCurrent && !isExpired)) {
        return;
      }
      const timeout = setTimeout(
        () => mutate(request),
        isCurrent ? REFRESH_DELAY_MS : DEBOUNCE_MS,
      );
      return () => clearTimeout(timeout);
    }, [request, isPaused, isCurrent, isExpired, mutate]),
  );

  function getStatus(): LiveQuote['status'] {
    if (request === null) {
      return 'idle';
    }
    if (isCurrent && error) {
      return 'error';
    }
    if (isCurrent && data) {
      return isExpired ? 'expired' : 'valid';
    }
    return 'loading';
  }

  const status = getStatus();
  return {
    status,
    quote: status === 'valid' ? data : undefined,
    error: status === 'error' ? error : null,
    refresh: reset,
  };
}
