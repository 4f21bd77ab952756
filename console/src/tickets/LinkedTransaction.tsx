import { holderRoutes } from '@orilla/contract/staff/holders';
import type { ReactElement } from 'react';
import { useRouteQuery } from '../api/useRouteQuery';
import Amount from '../components/Amount';
import ColumnGrid from '../components/ColumnGrid';
import Detail from '../components/Detail';
import QueryView from '../components/QueryView';
import RecordLink from '../components/RecordLink';
import Section from '../components/Section';
import { formatTransactionType } from '../transactions/formatTransactionType';
import TransactionStatusBadge from '../transactions/TransactionStatusBadge';

interface LinkedTransactionProps {
  id: string;
}

export default function LinkedTransaction({
  id,
}: LinkedTransactionProps): ReactElement {
  const query = useRouteQuery(holderRoutes.getReceipt, { params: { id } });

  return (
    <QueryView query={query}>
      {receipt => (
        <Section
          title="Linked transaction"
          actions={<TransactionStatusBadge transaction={receipt} />}
        >
          <ColumnGrid minColumnWidth={140}>
            <Detail label="Reference">
              <RecordLink
                resource="transactions"
                id={id}
                label={receipt.reference}
              />
            </Detail>
            <Detail label="Amount">
              <Amount
                amount={receipt.amount}
                currency={receipt.currency}
                showSign
              />
            </Detail>
            <Detail label="Type">{formatTransactionType(receipt.type)}</Detail>
            <Detail label="Counterparty">{receipt.counterparty}</Detail>
          </ColumnGrid>
        </Section>
      )}
    </QueryView>
  );
}
