import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../i18n/getErrorMessage';
import EmptyState from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry?(): void;
}

export default function ErrorState({
  error,
  onRetry,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation('common');

  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('loadFailed')}
      message={getErrorMessage(error)}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}
