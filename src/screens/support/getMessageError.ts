import { MAX_MESSAGE_LENGTH } from '@orilla/contract/tickets';
import type { TFunction } from 'i18next';
import type { FieldError } from 'react-hook-form';

/** Translates the zod issue of a ticket's `message` field. */
export function getMessageError(
  { type }: FieldError,
  t: TFunction<'support'>,
): string {
  switch (type) {
    case 'too_small':
      return t('messageErrors.empty');
    case 'too_big':
      return t('messageErrors.tooLong', { maxLength: MAX_MESSAGE_LENGTH });
    default:
      return t('messageErrors.invalidCharacter');
  }
}
