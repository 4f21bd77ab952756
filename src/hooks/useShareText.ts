import { useDevice } from '../contexts/DeviceContext';
import { showErrorToast } from '../utils/showErrorToast';

/** Opens the system's share sheet, and shows a toast if that fails. */
export function useShareText(): (text: string) => Promise<void> {
  const { sharing } = useDevice();

  return async text => {
    try {
      await sharing.shareText(text);
    } catch (error) {
      showErrorToast(error);
    }
  };
}
