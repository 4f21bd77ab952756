import { CODE_LENGTH } from '@orilla/contract/auth';
import { useRef, useState } from 'react';
import { extractCode } from '../../utils/extractCode';

interface DigitEntryState {
  digits: string;
  /** The rejection of the last submission, until the next edit. */
  error: unknown;
}

interface DigitEntryControls extends DigitEntryState {
  isSubmitted: boolean;
  setText(text: string): void;
  appendDigit(digit: string): void;
  deleteDigit(): void;
}

/** Calls `onSubmit` once on the sixth digit, and starts over if it rejects. */
export function useDigitEntry(
  onSubmit: (digits: string) => unknown,
): DigitEntryControls {
  const [state, setState] = useState<DigitEntryState>({
    digits: '',
    error: null,
  });
  // Autofill and fast taps deliver several events before the next render.
  const latestDigits = useRef('');

  function updateState(digits: string, error: unknown = null): void {
    latestDigits.current = digits;
    setState({ digits, error });
  }

  async function submitDigits(digits: string): Promise<void> {
    try {
      await onSubmit(digits);
    } catch (error) {
      updateState('', error);
    }
  }

  function setText(text: string): void {
    if (latestDigits.current.length === CODE_LENGTH) {
      return;
    }
    const digits = extractCode(text);
    updateState(digits);
    if (digits.length === CODE_LENGTH) {
      void submitDigits(digits);
    }
  }

  return {
    ...state,
    isSubmitted: state.digits.length === CODE_LENGTH,
    setText,
    appendDigit: digit => setText(latestDigits.current + digit),
    deleteDigit: () => setText(latestDigits.current.slice(0, -1)),
  };
}
