import type { BillCountry } from '@orilla/contract/billers';
import { billRoutes, type SavedBill } from '@orilla/contract/bills';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import SectionHeader from '../../components/SectionHeader';
import { useApiQuery } from '../../hooks/useApiQuery';
import EnteredBillRow from './EnteredBillRow';
import FetchedBillRow from './FetchedBillRow';
import SavedBillSheet from './SavedBillSheet';

interface SavedBillListProps {
  country: BillCountry;
}

export default function SavedBillList({
  country,
}: SavedBillListProps): ReactElement {
  const { t } = useTranslation(['bills', 'common']);
  const { data, isLoadingError, refetch } = useApiQuery(
    billRoutes.listSavedBills,
    {},
  );
  const [isEditing, setIsEditing] = useState(false);
  const [editedBill, setEditedBill] = useState<SavedBill>();
  const bills =
    data?.items.filter(bill => bill.biller.country === country) ?? [];

  function renderRow(bill: SavedBill): ReactElement {
    if (isEditing) {
      return (
        <ListRow
          key={bill.id}
          icon="pencil-outline"
          title={bill.nickname ?? bill.biller.name}
          subtitle={bill.customerRef}
          onPress={() => setEditedBill(bill)}
        />
      );
    }
    return bill.biller.amountMode === 'fetched' ? (
      <FetchedBillRow key={bill.id} bill={bill} />
    ) : (
      <EnteredBillRow key={bill.id} bill={bill} />
    );
  }

  return (
    <>
      {isLoadingError && (
        <Notice
          tone="warning"
          message={t('saved.loadFailed')}
          action={{ label: t('common:retry'), onPress: refetch }}
        />
      )}
      {bills.length > 0 && (
        <>
          <SectionHeader
            title={t('saved.title')}
            action={{
              label: t(isEditing ? 'common:done' : 'saved.edit'),
              onPress: () => setIsEditing(!isEditing),
            }}
          />
          <ListGroup>{bills.map(renderRow)}</ListGroup>
        </>
      )}
      {editedBill && (
        <SavedBillSheet
          bill={editedBill}
          onHidden={() => setEditedBill(undefined)}
        />
      )}
    </>
  );
}
