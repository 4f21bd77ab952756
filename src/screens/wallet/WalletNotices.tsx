import { Decimal } from '@orilla/contract/amount';
import type { Wallet } from '@orilla/contract/wallets';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import WalletStatusSheet from '../../components/wallets/WalletStatusSheet';

interface WalletNoticesProps {
  wallet: Wallet;
}

/** Explains why money cannot leave the wallet. */
export default function WalletNotices({
  wallet,
}: WalletNoticesProps): ReactElement {
  const { t } = useTranslation('wallets');
  const [isStatusOpen, setIsStatusOpen] = useState(false);

  return (
    <>
      {new Decimal(wallet.balance).lt('0') && (
        <Notice tone="warning" message={t('negativeBalance')} />
      )}
      {wallet.status !== 'active' && (
        <Notice
          tone={wallet.status === 'frozen' ? 'info' : 'warning'}
          message={t(`statusExplanation.${wallet.status}`)}
          action={{
            label: t('moreInformation'),
            onPress: () => setIsStatusOpen(true),
          }}
        />
      )}
      <WalletStatusSheet
        wallet={wallet}
        visible={isStatusOpen}
        onClose={() => setIsStatusOpen(false)}
      />
    </>
  );
}
