import { healthRoutes } from '@orilla/contract/health';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import Notice from '../Notice';

interface ConnectionNoticeProps {
  /** The last request's error, shown while the app is online. */
  error?: Error | null;
}

export default function ConnectionNotice({
  error,
}: ConnectionNoticeProps): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const isOnline = useIsOnline();
  const healthCheck = useApiMutation(healthRoutes.getHealth);

  if (isOnline) {
    return error && <Notice tone="error" message={getErrorMessage(error)} />;
  }
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={t('common:offline.title')}
      message={t('offline.message')}
      action={{
        label: t(healthCheck.isPending ? 'offline.retrying' : 'common:retry'),
        onPress: () => healthCheck.mutate({}),
      }}
    />
  );
}
