import { getErrorMessage } from '../i18n/getErrorMessage';
import { showToast } from './showToast';

/** Without `title`, the text of `error` is the title. */
export function showErrorToast(error: unknown, title?: string): void {
  const message = getErrorMessage(error);
  showToast(
    title
      ? { tone: 'error', title, message }
      : { tone: 'error', title: message },
  );
}
