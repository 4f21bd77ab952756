import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useProfile } from '../../hooks/useProfile';

export default function DeletionNotice(): ReactElement | null {
  const { t } = useTranslation('privacy');
  const navigation = useNavigation();
  const requestedAt = useProfile().data?.deletionRequestedAt;

  if (!requestedAt) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={t('homeNotice.title')}
      action={{
        label: t('homeNotice.action'),
        onPress: () => navigation.navigate('DeleteAccount'),
      }}
    />
  );
}
