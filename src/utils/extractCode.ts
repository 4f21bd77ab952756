import { CODE_LENGTH } from '@orilla/contract/auth';

const COMPLETE_CODE_PATTERN = /\d{3}[\s-]?\d{3}(?!\d)/;

/** Returns the six-digit code in `text`, such as a pasted message, or else its leading digits. */
export function extractCode(text: string): string {
  const code = COMPLETE_CODE_PATTERN.exec(text)?.[0] ?? text;
  return code.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
