import { cardRoutes } from '@orilla/contract/cards';
import type { LiveEvent } from '@orilla/contract/liveEvents';
import { noticeRoutes } from '@orilla/contract/notices/inbox';
import { transactionRoutes } from '@orilla/contract/transactions';
import { walletRoutes } from '@orilla/contract/wallets';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useAppState } from '../hooks/useAppState';
import { useIsOnline } from '../hooks/useIsOnline';
import { invalidatePaths } from '../services/query/queryKeys';
import type { LiveConnector } from './LiveConnector';
import { useNoticeToast } from './useNoticeToast';
import { useTransactionRefresh } from './useTransactionRefresh';
import { useTransactionToast } from './useTransactionToast';

const ALL_PATHS = ['/'];
const BALANCE_PATHS = [
  walletRoutes.listWallets.path,
  cardRoutes.listCards.path,
];
const MONEY_PATHS = [...BALANCE_PATHS, transactionRoutes.listTransactions.path];

/** Keeps the query cache current while the app is online and in the foreground. */
export function useLiveUpdates(connectLive: LiveConnector): void {
  const queryClient = useQueryClient();
  const refreshTransaction = useTransactionRefresh();
  const showTransactionToast = useTransactionToast();
  const showNoticeToast = useNoticeToast();
  const isOnline = useIsOnline();
  const isInBackground = useAppState() === 'background';

  const handleEvent = useEffectEvent((event: LiveEvent) => {
    switch (event.type) {
      case 'ready':
        return invalidatePaths(queryClient, ALL_PATHS);
      case 'changed':
        return invalidatePaths(queryClient, event.paths);
      case 'transaction':
        invalidatePaths(queryClient, BALANCE_PATHS);
        refreshTransaction(event.transaction.id);
        return showTransactionToast(event.transaction);
      case 'notice':
        invalidatePaths(queryClient, [noticeRoutes.listNotices.path]);
        return showNoticeToast(event.notice);
    }
  });

  useEffect(() => {
    if (isOnline && !isInBackground) {
      return connectLive({
        onEvent: event => handleEvent(event),
        // The refetch detects a lost connection, and polls where sockets are blocked.
        onDisconnect: () => invalidatePaths(queryClient, MONEY_PATHS),
      });
    }
  }, [connectLive, queryClient, isOnline, isInBackground]);
}
