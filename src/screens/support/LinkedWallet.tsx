import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CurrencyIcon from '../../components/CurrencyIcon';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import { useWallets } from '../../hooks/wallets/useWallets';

interface LinkedWalletProps {
  walletId: string;
}

export default function LinkedWallet({
  walletId,
}: LinkedWalletProps): ReactElement | null {
  const { t } = useTranslation('wallets');
  const navigation = useNavigation();
  const wallet = useWallets().data?.items.find(({ id }) => id === walletId);
  if (!wallet) {
    return null;
  }
  const { currency, status } = wallet;

  return (
    <ListGroup>
      <ListRow
        left={<CurrencyIcon currency={currency} />}
        title={t(`titles.${currency}`)}
        subtitle={t(`status.${status}`)}
        onPress={() => navigation.navigate('WalletDetail', { currency })}
      />
    </ListGroup>
  );
}
