import { CURRENCIES } from '@orilla/contract/currency';
import {
  transactionStatusSchema,
  transactionTypeSchema,
  type Transaction,
} from '@orilla/contract/transactions';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import Amount from '../components/Amount';
import ChoiceFilter from '../components/ChoiceFilter';
import PagedTable from '../components/PagedTable';
import RecordLink from '../components/RecordLink';
import Timestamp from '../components/Timestamp';
import { formatTransactionType } from './formatTransactionType';
import TransactionStatusBadge from './TransactionStatusBadge';

const Column = DataTable.Col<Transaction>;

interface TransactionTableProps {
  profileId: string;
}

export default function TransactionTable({
  profileId,
}: TransactionTableProps): ReactElement {
  return (
    <PagedTable
      resource="transactions"
      filter={{ profileId }}
      filterInputs={
        <>
          <ChoiceFilter
            source="type"
            values={transactionTypeSchema.options}
            getLabel={formatTransactionType}
          />
          <ChoiceFilter source="currency" values={CURRENCIES} />
          <ChoiceFilter
            source="status"
            values={transactionStatusSchema.options}
          />
        </>
      }
      emptyMessage="No transactions to show."
    >
      <Column
        label="Reference"
        render={({ id, reference }) => (
          <RecordLink resource="transactions" id={id} label={reference} />
        )}
        sx={{ whiteSpace: 'nowrap' }}
      />
      <Column
        label="Time"
        render={({ createdAt }) => <Timestamp value={createdAt} />}
      />
      <Column label="Type" render={({ type }) => formatTransactionType(type)} />
      <Column
        label="Counterparty"
        render={({ counterparty }) => counterparty}
      />
      <Column
        label="Status"
        render={transaction => (
          <TransactionStatusBadge transaction={transaction} />
        )}
      />
      <Column
        label="Amount"
        align="right"
        render={({ amount, currency }) => (
          <Amount amount={amount} currency={currency} showSign />
        )}
      />
    </PagedTable>
  );
}
