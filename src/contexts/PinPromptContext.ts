import { createRequiredContext } from './createRequiredContext';

/**
 * Opens the PIN sheet and runs `action` with each PIN entered until one is
 * accepted. Resolves to null if the holder dismisses the sheet; rejects if
 * `action` fails for a reason other than the PIN.
 */
export type PromptPin = <Result>(
  action: (pin: string) => Promise<Result>,
  description: string,
) => Promise<Result | null>;

export const [PinPromptContext, usePinPrompt] =
  createRequiredContext<PromptPin>('PinPromptContext');
