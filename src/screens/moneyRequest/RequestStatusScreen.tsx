import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import { useRequestOutcome } from '../../hooks/moneyRequest/useRequestOutcome';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';

export default function RequestStatusScreen({
  navigation,
  route,
}: ScreenProps<'RequestStatus'>): ReactElement {
  const { t } = useTranslation(['moneyRequest', 'common']);
  const isOnline = useIsOnline();
  const outcome = useRequestOutcome(route.params.idempotencyKey);

  if (outcome === 'cancelled') {
    return (
      <Screen
        variant="plain"
        footer={
          <Button label={t('common:continue')} onPress={navigation.goBack} />
        }
      >
        <EmptyState
          icon="shield-check-outline"
          tone="info"
          title={t('notSent.title')}
          message={t('notSent.message')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      variant="plain"
      footer={
        <Button
          variant="secondary"
          label={t('checking.leave')}
          onPress={navigation.popToTop}
        />
      }
    >
      <EmptyState
        icon="progress-clock"
        tone="warning"
        title={t('checking.title')}
        message={t('checking.message')}
      />
      {!isOnline && (
        <Notice icon="cloud-off-outline" message={t('checking.offline')} />
      )}
    </Screen>
  );
}
