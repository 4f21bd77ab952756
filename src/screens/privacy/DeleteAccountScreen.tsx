import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionNotice from '../../components/auth/ConnectionNotice';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { useDeletion } from '../../hooks/privacy/useDeletion';
import BlockerList from './BlockerList';
import DeletionButtons from './DeletionButtons';
import DeletionHeading from './DeletionHeading';
import DeletionTerms from './DeletionTerms';
import { getDeletionStage } from './getDeletionStage';

export default function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('privacy');
  const query = useDeletion();

  return (
    <Screen
      title={t('deletion.title')}
      footer={query.data && <DeletionButtons deletion={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {deletion => (
          <>
            <DeletionHeading deletion={deletion} />
            <ConnectionNotice />
            {getDeletionStage(deletion) === 'blocked' ? (
              <BlockerList blockers={deletion.blockers} />
            ) : (
              <DeletionTerms deletion={deletion} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
