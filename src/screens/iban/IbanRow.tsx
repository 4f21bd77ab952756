import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import { useIban } from '../../hooks/iban/useIban';

export default function IbanRow(): ReactElement {
  const { t } = useTranslation('iban');
  const navigation = useNavigation();
  const { data: iban } = useIban();

  return (
    <ListRow
      icon="bank-outline"
      title={t('title')}
      subtitle={
        iban === undefined ? undefined : t(`summary.${iban?.status ?? 'none'}`)
      }
      onPress={() => navigation.navigate('Iban')}
    />
  );
}
