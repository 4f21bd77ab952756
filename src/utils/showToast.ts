import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getSpokenText } from '../i18n/getSpokenText';
import type { Tone } from '../theme';

export interface ToastContent {
  tone?: Tone;
  title: string;
  message?: string;
  onPress?(): void;
}

export function showToast(content: ToastContent): void {
  Toast.show({
    type: 'card',
    props: content,
    onShow: () =>
      AccessibilityInfo.announceForAccessibility(
        getSpokenText(
          [content.title, content.message].filter(Boolean).join('. '),
        ),
      ),
  });
}
