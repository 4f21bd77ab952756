import type { Deletion } from '@orilla/contract/deletion';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';

interface DeletionTermsProps {
  deletion: Deletion;
}

export default function DeletionTerms({
  deletion: { erasureDueAt, graceDays, retentionYears },
}: DeletionTermsProps): ReactElement {
  const { t } = useTranslation('privacy');
  const navigation = useNavigation();

  return (
    <>
      <ListGroup>
        {!erasureDueAt && (
          <ListRow
            icon="logout"
            title={t('terms.closure.title')}
            subtitle={t('terms.closure.message')}
          />
        )}
        {!erasureDueAt && (
          <ListRow
            icon="calendar-clock-outline"
            title={t('terms.grace.title', { count: graceDays })}
            subtitle={t('terms.grace.message')}
          />
        )}
        <ListRow
          icon="eraser"
          title={t('terms.erasure.title')}
          subtitle={t('terms.erasure.message')}
        />
        {retentionYears !== null && (
          <ListRow
            icon="archive-lock-outline"
            title={t('terms.retention.title')}
            subtitle={t('terms.retention.message', { count: retentionYears })}
          />
        )}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="tray-arrow-down"
          title={t('export.title')}
          subtitle={t('terms.export')}
          onPress={() => navigation.navigate('DownloadData')}
        />
      </ListGroup>
    </>
  );
}
