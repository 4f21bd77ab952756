import type { Currency } from '@orilla/contract/currency';
import type { FlowScreens } from '../types';

export type MoneyParams = {
  Deposit: { currency?: Currency } | undefined;
  Withdraw: { currency?: Currency } | undefined;
  Exchange: { currency?: Currency } | undefined;
  Send: { currency?: Currency } | undefined;
};

export const moneyScreens: Partial<FlowScreens<MoneyParams>> = {};
