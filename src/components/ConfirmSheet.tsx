import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import Notice from './Notice';
import Sheet from './Sheet';
import Text from './Text';

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  error?: string;
  onConfirm(): void;
  onClose(): void;
  onHidden?(): void;
}

export default function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  loading,
  error,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation('common');

  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={loading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="secondary"
            disabled={loading}
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      <Text color="muted">{message}</Text>
      {!!error && <Notice tone="error" message={error} />}
    </Sheet>
  );
}
