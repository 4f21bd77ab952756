import { useDevice } from '../contexts/DeviceContext';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { showToast } from '../utils/showToast';

/** Opens the system's share sheet, and shows a toast if that fails. */
export function useShareText(): (text: string) => Promise<void> {
  const { sharing } = useDevice();

  return async text => {
    try {
      await sharing.shareText(text);
    } catch (error) {
      showToast({ tone: 'error', title: getErrorMessage(error) });
    }
  };
}
