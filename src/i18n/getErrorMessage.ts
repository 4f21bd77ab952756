import { ApiError } from '@orilla/contract/errors';
import { NetworkError } from '../services/ApiClient';
import { i18n } from '.';

function getRetryHint({ details = {} }: ApiError): string | null {
  const { attemptsRemaining, retryAfterSeconds } = details;
  if (typeof attemptsRemaining === 'number') {
    return i18n.t('errors:attemptsRemaining', { count: attemptsRemaining });
  }
  if (typeof retryAfterSeconds === 'number') {
    const minutes = Math.max(1, Math.ceil(retryAfterSeconds / 60));
    return i18n.t('errors:retryAfterMinutes', { count: minutes });
  }
  return null;
}

/** Returns the text to show the holder for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) {
    return i18n.t('errors:network');
  }
  if (!(error instanceof ApiError)) {
    return i18n.t('errors:unexpected');
  }
  // The default covers a code that is newer than this version of the app.
  const message = i18n.t(`errors:codes.${error.code}`, {
    defaultValue: error.message,
  });
  const hint = getRetryHint(error);
  return hint ? `${message} ${hint}` : message;
}
