import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import { isCheckoutReturnUrl } from '../../utils/isCheckoutReturnUrl';
import { showToast } from '../../utils/showToast';
import type { CheckoutViewProps } from '../DeviceServices';
import { resolveCheckoutNavigation } from './resolveCheckoutNavigation';

// The library passes any URL outside this list to the system without asking us.
const ALL_ORIGINS = ['*'];

export default function CheckoutView({
  url,
  returnUrl,
  onReturn,
  onError,
}: CheckoutViewProps): ReactElement {
  const { t } = useTranslation('device');
  const hasReturnedRef = useRef(false);

  function detectReturn(targetUrl: string): void {
    if (!hasReturnedRef.current && isCheckoutReturnUrl(targetUrl, returnUrl)) {
      hasReturnedRef.current = true;
      onReturn(targetUrl);
    }
  }

  function openExternalUrl(targetUrl: string): void {
    Linking.openURL(targetUrl).catch(() =>
      showToast({
        tone: 'error',
        title: t('appMissing.title'),
        message: t('appMissing.message'),
      }),
    );
  }

  function shouldLoadUrl(targetUrl: string): boolean {
    detectReturn(targetUrl);
    if (hasReturnedRef.current) {
      return false;
    }
    const navigation = resolveCheckoutNavigation(targetUrl, url);
    if (navigation.action === 'openApp') {
      openExternalUrl(navigation.url);
    }
    return navigation.action === 'load';
  }

  function openWindow(targetUrl: string): void {
    if (shouldLoadUrl(targetUrl) && targetUrl.startsWith('https:')) {
      openExternalUrl(targetUrl);
    }
  }

  function reportFailure(): void {
    if (!hasReturnedRef.current) {
      onError();
    }
  }

  return (
    <WebView
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      incognito
      startInLoadingState
      onOpenWindow={({ nativeEvent }) => openWindow(nativeEvent.targetUrl)}
      onShouldStartLoadWithRequest={request => shouldLoadUrl(request.url)}
      // Android does not ask before it loads the target of a form's POST.
      onNavigationStateChange={state => detectReturn(state.url)}
      onError={reportFailure}
      onHttpError={({ nativeEvent }) =>
        nativeEvent.statusCode >= 500 && reportFailure()
      }
      onContentProcessDidTerminate={reportFailure}
      onRenderProcessGone={reportFailure}
    />
  );
}
