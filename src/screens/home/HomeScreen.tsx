import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ListGroup from '../../components/ListGroup';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import PendingChangeNotices from '../../components/security/PendingChangeNotices';
import StaleDataNotice from '../../components/StaleDataNotice';
import MoneyActions from '../../components/wallets/MoneyActions';
import { useRecentTransactions } from '../../hooks/activity/useRecentTransactions';
import { useProfile } from '../../hooks/useProfile';
import { useWallets } from '../../hooks/wallets/useWallets';
import InboxButton from '../inbox/InboxButton';
import HomePlanRow from '../plans/HomePlanRow';
import DeletionNotice from './DeletionNotice';
import FirstDepositPrompt from './FirstDepositPrompt';
import HideBalancesButton from './HideBalancesButton';
import HomeSkeleton from './HomeSkeleton';
import IdentityPrompt from './IdentityPrompt';
import RecentActivity from './RecentActivity';
import TotalValueCard from './TotalValueCard';
import WalletRow from './WalletRow';

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation('home');
  const walletsQuery = useWallets();
  const transactionsQuery = useRecentTransactions();
  const firstName = useProfile().data?.fullName.split(/\s/)[0];
  const isNewAccount = transactionsQuery.data?.length === 0;

  return (
    <Screen
      variant="large"
      title={firstName ? t('greeting', { name: firstName }) : t('title')}
      headerRight={
        <>
          <HideBalancesButton />
          <InboxButton />
        </>
      }
      onRefresh={() =>
        Promise.all([walletsQuery.refetch(), transactionsQuery.refetch()])
      }
      contentStyle={styles.content}
    >
      <StaleDataNotice query={walletsQuery} />
      <PendingChangeNotices />
      <DeletionNotice />
      <QueryView query={walletsQuery} skeleton={<HomeSkeleton />}>
        {walletList => (
          <>
            <TotalValueCard walletList={walletList} />
            <MoneyActions />
            {isNewAccount && <FirstDepositPrompt />}
            <ListGroup>
              {walletList.items.map(wallet => (
                <WalletRow
                  key={wallet.id}
                  wallet={wallet}
                  displayCurrency={walletList.displayCurrency}
                />
              ))}
            </ListGroup>
            {!isNewAccount && <HomePlanRow />}
            <IdentityPrompt />
            {!isNewAccount && <RecentActivity query={transactionsQuery} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
});
