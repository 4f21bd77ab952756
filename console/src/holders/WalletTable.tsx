import type { Wallet } from '@orilla/contract/wallets';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import Amount from '../components/Amount';
import RecordTable from '../components/RecordTable';
import StatusBadge from '../components/StatusBadge';
import WalletActions from '../restrictions/WalletActions';

const Column = DataTable.Col<Wallet>;

interface WalletTableProps {
  wallets: Wallet[];
  showActions?: boolean;
}

export default function WalletTable({
  wallets,
  showActions,
}: WalletTableProps): ReactElement {
  return (
    <RecordTable records={wallets}>
      <Column
        label="Wallet"
        render={wallet => <strong>{wallet.currency}</strong>}
      />
      <Column
        label="Status"
        render={wallet => <StatusBadge status={wallet.status} />}
      />
      <Column
        label="Balance"
        align="right"
        render={({ balance, currency }) => (
          <Amount amount={balance} currency={currency} />
        )}
      />
      <Column
        label="On hold"
        align="right"
        render={({ heldAmount, currency }) => (
          <Amount amount={heldAmount} currency={currency} />
        )}
      />
      <Column
        label="Available"
        align="right"
        render={({ availableBalance, currency }) => (
          <Amount amount={availableBalance} currency={currency} />
        )}
      />
      {showActions && (
        <Column
          label="Actions"
          align="right"
          render={wallet => <WalletActions wallet={wallet} />}
        />
      )}
    </RecordTable>
  );
}
