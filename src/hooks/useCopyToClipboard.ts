import Clipboard from '@react-native-clipboard/clipboard';
import { useTranslation } from 'react-i18next';
import { showToast } from '../utils/showToast';

/** Returns a function that copies `text` and confirms with a toast. */
export function useCopyToClipboard(): (text: string) => void {
  const { t } = useTranslation('common');

  return text => {
    Clipboard.setString(text);
    showToast({ title: t('copied') });
  };
}
