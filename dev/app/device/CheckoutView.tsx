import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { CheckoutViewProps } from '../../../src/services/DeviceServices';
import { isCheckoutReturnUrl } from '../../../src/utils/isCheckoutReturnUrl';

interface CheckoutReturnMessage {
  type: 'checkout-return';
  url: string;
}

const FRAME_STYLE = { flex: 1, width: '100%', border: 0 };

/**
 * A page cannot observe the navigation of a cross-origin frame, so the
 * sandbox's return page posts its own URL.
 */
export default function CheckoutView({
  url,
  returnUrl,
  onReturn,
}: CheckoutViewProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    function handleMessage({
      source,
      data,
    }: MessageEvent<CheckoutReturnMessage | undefined>) {
      if (
        source === frameRef.current?.contentWindow &&
        data?.type === 'checkout-return' &&
        isCheckoutReturnUrl(data.url, returnUrl)
      ) {
        onReturn(data.url);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [returnUrl, onReturn]);

  return (
    <>
      <iframe
        ref={frameRef}
        title="Checkout"
        src={url}
        style={FRAME_STYLE}
        onLoad={() => setIsLoaded(true)}
      />
      {!isLoaded && (
        <ActivityIndicator
          aria-label="Loading"
          color="gray"
          size="large"
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}
