import type { Wallet } from '@orilla/contract/wallets';
import type { ReactElement } from 'react';
import RowActions from '../components/RowActions';
import CorrectWalletButton from '../corrections/CorrectWalletButton';
import FreezeButton from './FreezeButton';
import StartMaintenanceButton from './StartMaintenanceButton';
import UnfreezeButton from './UnfreezeButton';

interface WalletActionsProps {
  wallet: Wallet;
}

export default function WalletActions({
  wallet,
}: WalletActionsProps): ReactElement {
  const { profileId, currency, status } = wallet;
  return (
    <RowActions>
      {status === 'active' && <StartMaintenanceButton wallet={wallet} />}
      {status === 'frozen' ? (
        <UnfreezeButton profileId={profileId} currency={currency} />
      ) : (
        <FreezeButton profileId={profileId} currency={currency} />
      )}
      <CorrectWalletButton wallet={wallet} />
    </RowActions>
  );
}
