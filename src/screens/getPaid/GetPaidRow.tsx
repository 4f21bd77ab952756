import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';

export default function GetPaidRow(): ReactElement {
  const { t } = useTranslation('getPaid');
  const navigation = useNavigation();

  return (
    <ListRow
      icon="hand-coin-outline"
      title={t('title')}
      subtitle={t('summary')}
      onPress={() => navigation.navigate('GetPaid')}
    />
  );
}
