import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';

interface CrashScreenProps {
  onRestart(): void;
}

export default function CrashScreen({
  onRestart,
}: CrashScreenProps): ReactElement {
  const { t } = useTranslation('errors');
  const queryClient = useQueryClient();

  function restartApp(): void {
    // A cached response may be what failed to render.
    queryClient.removeQueries();
    onRestart();
  }

  return (
    <Screen variant="plain">
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.action'), onPress: restartApp }}
      />
    </Screen>
  );
}
