import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { v4 as createUuid } from 'uuid';
import {
  createDeadline,
  getRemainingMs,
  type Deadline,
} from '../../utils/deadline';

interface SentCode<Recipient> {
  recipient: Recipient;
  id: string;
  /** When another code may be requested. */
  resendAt: Deadline;
}

export interface CodeDelivery<Recipient> {
  sentCode: SentCode<Recipient> | null;
  isSheetOpen: boolean;
  isSending: boolean;
  error: Error | null;
  /** Opens the sheet, first sending a code unless `recipient` has a recent one. */
  sendCode(recipient: Recipient): void;
  closeSheet(): void;
  /** Call once the code has been used. */
  clearSentCode(): void;
}

/** The state of a `CodeSheet`. `requestCode` resolves to null if it sent nothing. */
export function useCodeDelivery<Recipient = void>(
  requestCode: (
    recipient: Recipient,
  ) => Promise<{ resendAfterSeconds: number } | null>,
): CodeDelivery<Recipient> {
  const [sentCode, setSentCode] = useState<SentCode<Recipient> | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: requestCode,
    onSuccess(response, recipient) {
      if (!response) {
        return;
      }
      setSentCode({
        id: createUuid(),
        recipient,
        resendAt: createDeadline(response.resendAfterSeconds * 1000),
      });
      setIsSheetOpen(true);
    },
  });

  function sendCode(recipient: Recipient): void {
    if (isPending) {
      return;
    }
    Keyboard.dismiss();
    if (
      sentCode &&
      sentCode.recipient === recipient &&
      getRemainingMs(sentCode.resendAt) > 0
    ) {
      reset();
      setIsSheetOpen(true);
    } else {
      mutate(recipient);
    }
  }

  return {
    sentCode,
    isSheetOpen,
    isSending: isPending,
    error,
    sendCode,
    closeSheet: () => setIsSheetOpen(false),
    clearSentCode: () => setSentCode(null),
  };
}
