import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';

export default function DocumentsSection(): ReactElement {
  const { t } = useTranslation('statements');
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader title={t('documents')} />
      <ListGroup>
        <ListRow
          icon="file-document-outline"
          title={t('title')}
          subtitle={t('summary')}
          onPress={() => navigation.navigate('Statement')}
        />
        <ListRow
          icon="file-certificate-outline"
          title={t('letter.title')}
          subtitle={t('letter.summary')}
          onPress={() => navigation.navigate('BalanceLetter')}
        />
      </ListGroup>
    </>
  );
}
