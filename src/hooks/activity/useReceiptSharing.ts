import { useMutation } from '@tanstack/react-query';
import { useRef, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';
import { showToast } from '../../utils/showToast';

interface ReceiptSharing {
  /** The view to capture. */
  viewRef: RefObject<View | null>;
  isSharing: boolean;
  shareReceipt(reference: string): void;
}

export function useReceiptSharing(): ReceiptSharing {
  const { t } = useTranslation('receipt');
  const { sharing } = useDevice();
  const viewRef = useRef<View>(null);
  const { mutate, isPending } = useMutation({
    mutationFn: (reference: string) =>
      sharing.shareViewAsImage(viewRef, `orilla-${reference}`),
    onError: () => showToast({ tone: 'error', title: t('shareFailed') }),
  });

  return { viewRef, isSharing: isPending, shareReceipt: mutate };
}
