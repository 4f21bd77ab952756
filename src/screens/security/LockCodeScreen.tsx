import { securityRoutes } from '@orilla/contract/security';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FormHeading from '../../components/auth/FormHeading';
import Button from '../../components/Button';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { useCreateLockCode } from '../../hooks/security/useCreateLockCode';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import LockCodeCard from './LockCodeCard';
import LockCodeIntro from './LockCodeIntro';

export default function LockCodeScreen({
  navigation,
}: ScreenProps<'LockCode'>): ReactElement {
  const { t } = useTranslation('security');
  const isOnline = useIsOnline();
  const statusQuery = useApiQuery(securityRoutes.getLockCodeStatus, {});
  const { lockCode, isCreating, createLockCode } = useCreateLockCode();

  const footer = lockCode ? (
    <Button label={t('lockCode.saved')} onPress={navigation.goBack} />
  ) : (
    <Button
      label={t(
        statusQuery.data?.createdAt ? 'lockCode.replace' : 'lockCode.create',
      )}
      loading={isCreating}
      disabled={!isOnline || !statusQuery.data}
      onPress={createLockCode}
    />
  );

  return (
    <Screen title={t('lockCode.title')} footer={footer}>
      <QueryView query={statusQuery}>
        {status =>
          lockCode ? (
            <>
              <FormHeading
                title={t('lockCode.saveTitle')}
                message={t('lockCode.saveMessage')}
              />
              <LockCodeCard
                lockCode={lockCode}
                lockPageUrl={status.lockPageUrl}
              />
            </>
          ) : (
            <LockCodeIntro {...status} />
          )
        }
      </QueryView>
    </Screen>
  );
}
