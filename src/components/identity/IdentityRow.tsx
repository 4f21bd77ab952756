import type { KycStatus } from '@orilla/contract/profile';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../ListRow';
import RoundIcon from '../RoundIcon';
import { KYC_STATUS_ICONS } from './kycStatusIcons';

interface IdentityRowProps {
  status: KycStatus;
}

export default function IdentityRow({
  status,
}: IdentityRowProps): ReactElement {
  const { t } = useTranslation('identity');
  const navigation = useNavigation();

  return (
    <ListRow
      left={<RoundIcon {...KYC_STATUS_ICONS[status]} />}
      title={t(status === 'none' ? 'verify' : 'title')}
      subtitle={t(`summary.${status}`)}
      onPress={() => navigation.navigate('Identity')}
    />
  );
}
