import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { KYC_STATUS_ICONS } from '../../components/identity/kycStatusIcons';
import Screen from '../../components/Screen';
import { useIban } from '../../hooks/iban/useIban';
import type { RootNavigation } from '../../navigation/types';

interface IdentityResultProps {
  status: 'pending' | 'approved';
}

export default function IdentityResult({
  status,
}: IdentityResultProps): ReactElement {
  const { t } = useTranslation(['identity', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const { data: iban } = useIban();
  const isIbanOffered = status === 'approved' && iban === null;

  return (
    <Screen
      title={t('title')}
      footer={
        <>
          {isIbanOffered && (
            <Button
              label={t('approved.getIban')}
              onPress={() => navigation.popTo('Iban')}
            />
          )}
          <Button
            variant={isIbanOffered ? 'text' : 'primary'}
            label={t('common:done')}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <EmptyState
        {...KYC_STATUS_ICONS[status]}
        title={t(`${status}.title`)}
        message={t(`${status}.message`)}
      />
    </Screen>
  );
}
