import type { Currency } from '@orilla/contract/currency';
import type { FlowScreens } from '../types';

export type WalletParams = {
  WalletDetail: { currency: Currency };
  Receipt: { transactionId: string };
};

export const walletScreens: Partial<FlowScreens<WalletParams>> = {};
