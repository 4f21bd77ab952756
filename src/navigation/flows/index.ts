import { beneficiaryScreens, type BeneficiaryParams } from './beneficiaries';
import { moneyScreens, type MoneyParams } from './money';
import { walletScreens, type WalletParams } from './wallets';

/** The routes that open over the tabs in an active session. */
export type HolderParams = BeneficiaryParams & MoneyParams & WalletParams;

export const holderScreens = {
  ...beneficiaryScreens,
  ...moneyScreens,
  ...walletScreens,
};
