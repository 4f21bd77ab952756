import { CARD_PROGRAMS } from '@orilla/contract/cardPrograms';
import { CARD_SWITCHES, type Card } from '@orilla/contract/cards';
import { staffCardRoutes } from '@orilla/contract/staff/cards';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import { useRouteQuery } from '../api/useRouteQuery';
import EmptyState from '../components/EmptyState';
import QueryView from '../components/QueryView';
import RecordTable from '../components/RecordTable';
import StatusBadge from '../components/StatusBadge';
import { formatDateTime, formatMoney } from '../format';
import CardFreezeButton from './CardFreezeButton';
import { formatCardName } from './formatCardName';

const Column = DataTable.Col<Card>;

const SWITCH_LABELS = {
  allowsOnline: 'Online',
  allowsCash: 'Cash',
  allowsAbroad: 'Abroad',
};

function formatSpending({ program, monthlySpent, monthlyLimit }: Card): string {
  const { currency } = CARD_PROGRAMS[program];
  const spent = formatMoney(monthlySpent, currency);
  return monthlyLimit
    ? `${spent} of ${formatMoney(monthlyLimit, currency)}`
    : spent;
}

function formatDisabledSwitches(card: Card): string {
  const labels = CARD_SWITCHES.filter(name => !card[name]).map(
    name => SWITCH_LABELS[name],
  );
  return labels.join(', ') || 'Nothing';
}

interface CardTableProps {
  profileId: string;
}

export default function CardTable({ profileId }: CardTableProps): ReactElement {
  const query = useRouteQuery(staffCardRoutes.listCards, {
    params: { id: profileId },
  });

  return (
    <QueryView query={query}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState message="This holder has no cards." />
        ) : (
          <RecordTable records={items}>
            <Column
              label="Card"
              render={card => <strong>{formatCardName(card)}</strong>}
            />
            <Column
              label="Status"
              render={card => (
                <StatusBadge
                  status={card.status}
                  label={card.isBlocked ? 'Frozen by staff' : undefined}
                />
              )}
            />
            <Column label="Pays from" render={card => card.fundingCurrency} />
            <Column label="Spent this month" render={formatSpending} />
            <Column label="Turned off" render={formatDisabledSwitches} />
            <Column
              label="Ordered"
              render={card => formatDateTime(card.createdAt)}
            />
            <Column
              label="Actions"
              align="right"
              render={card => <CardFreezeButton card={card} />}
            />
          </RecordTable>
        )
      }
    </QueryView>
  );
}
