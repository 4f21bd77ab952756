import type { Confirmation } from '@orilla/contract/auth';
import { createRequiredContext } from '../contexts/createRequiredContext';

export interface ConfirmationOptions {
  /** What is being confirmed; shown in the biometric prompt and the PIN sheet. */
  title?: string;
}

/**
 * Runs `action` with the device secret if biometrics release it, or else with
 * a PIN, and runs it again for each PIN that follows a wrong one. Resolves to
 * null if the holder dismisses the PIN sheet; rejects with any other error.
 */
export type Confirm = <Result>(
  action: (confirmation: Confirmation) => Promise<Result>,
  options?: ConfirmationOptions,
) => Promise<Result | null>;

export const [ConfirmationContext, useConfirmation] =
  createRequiredContext<Confirm>('ConfirmationContext');
