import type { Confirmation } from '@orilla/contract/auth';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { readPendingKey } from '../../services/pendingRequestStorage';
import {
  sendIdempotentRequest,
  UnknownOutcomeError,
  type AppliedRequest,
} from '../../services/sendIdempotentRequest';
import { useConfirmation } from '../useConfirmation';
import { useOpenReceipt, type ReceiptRouteName } from './useOpenReceipt';

export const MONEY_REQUEST_MUTATION_KEY = ['moneyRequest'];

/** `send` resolves to the id of the transaction whose receipt is to be shown. */
type MoneyRequest =
  | { send(idempotencyKey: string): Promise<string> }
  | {
      /** The title of the PIN sheet or biometric prompt. */
      confirmationTitle: string;
      sendConfirmed(
        idempotencyKey: string,
        confirmation: Confirmation,
      ): Promise<string>;
    };

export interface MoneyRequestState {
  submitRequest(request: MoneyRequest): void;
  isSubmitting: boolean;
  /** Set only when it is certain that no money moved. */
  error: Error | null;
  clearError(): void;
}

/**
 * Moves money at most once. A request ends on its receipt, with `error`, or on
 * the `RequestStatus` screen while its outcome is unknown.
 */
export function useMoneyRequest(
  receiptRouteName?: ReceiptRouteName,
): MoneyRequestState {
  const navigation = useNavigation();
  const runConfirmed = useConfirmation();
  const openReceipt = useOpenReceipt(receiptRouteName);
  const [error, setError] = useState<Error | null>(null);
  const clearError = useCallback(() => setError(null), []);
  // A ref, because a second tap can arrive before the next render.
  const activeController = useRef<AbortController | null>(null);
  const { mutate, isPending } = useMutation({
    mutationKey: MONEY_REQUEST_MUTATION_KEY,
    mutationFn: runRequest,
  });

  useEffect(() => () => activeController.current?.abort(), []);

  function sendRequest(
    request: MoneyRequest,
    signal: AbortSignal,
  ): Promise<AppliedRequest | null> {
    if ('send' in request) {
      return sendIdempotentRequest(request.send, signal);
    }
    return runConfirmed(
      confirmation =>
        sendIdempotentRequest(
          key => request.sendConfirmed(key, confirmation),
          signal,
        ),
      { title: request.confirmationTitle },
    );
  }

  async function runRequest({
    request,
    signal,
  }: {
    request: MoneyRequest;
    signal: AbortSignal;
  }): Promise<void> {
    // A holder who doubts an earlier payment must learn its outcome before repeating it.
    const earlierKey = await readPendingKey();
    if (earlierKey !== null) {
      throw new UnknownOutcomeError(earlierKey);
    }

    const appliedRequest = await sendRequest(request, signal);
    // If the screen has unmounted, the key stays for `PendingRequestMonitor`.
    if (appliedRequest && !signal.aborted) {
      await openReceipt(appliedRequest);
    }
  }

  function handleError(cause: Error): void {
    if (cause instanceof UnknownOutcomeError) {
      navigation.navigate('RequestStatus', {
        idempotencyKey: cause.idempotencyKey,
      });
    } else {
      setError(cause);
    }
  }

  function submitRequest(request: MoneyRequest): void {
    if (activeController.current) {
      return;
    }
    activeController.current = new AbortController();
    clearError();
    mutate(
      { request, signal: activeController.current.signal },
      {
        onError: handleError,
        onSettled: () => {
          activeController.current = null;
        },
      },
    );
  }

  return { submitRequest, isSubmitting: isPending, error, clearError };
}
