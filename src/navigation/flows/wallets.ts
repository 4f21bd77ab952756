import type { Currency } from '@orilla/contract/currency';
import ReceiptScreen from '../../screens/receipt/ReceiptScreen';
import WalletDetailScreen from '../../screens/wallet/WalletDetailScreen';
import type { FlowScreens } from '../types';

export type WalletParams = {
  WalletDetail: { currency: Currency };
  Receipt: { transactionId: string };
};

export const walletScreens: FlowScreens<WalletParams> = {
  WalletDetail: WalletDetailScreen,
  Receipt: ReceiptScreen,
};
