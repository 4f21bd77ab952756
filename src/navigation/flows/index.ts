import { accountScreens, type AccountParams } from './account';
import { beneficiaryScreens, type BeneficiaryParams } from './beneficiaries';
import { billScreens, type BillParams } from './bills';
import { cardScreens, type CardParams } from './cards';
import { getPaidScreens, type GetPaidParams } from './getPaid';
import { identityScreens, type IdentityParams } from './identity';
import { inboxScreens, type InboxParams } from './inbox';
import { moneyScreens, type MoneyParams } from './money';
import { planScreens, type PlanParams } from './plans';
import { privacyScreens, type PrivacyParams } from './privacy';
import { statementScreens, type StatementParams } from './statements';
import { supportScreens, type SupportParams } from './support';
import { walletScreens, type WalletParams } from './wallets';

/** The routes that open over the tabs in an active session. */
export type HolderParams = AccountParams &
  BeneficiaryParams &
  BillParams &
  CardParams &
  GetPaidParams &
  InboxParams &
  IdentityParams &
  MoneyParams &
  PlanParams &
  PrivacyParams &
  StatementParams &
  SupportParams &
  WalletParams;

export const holderScreens = {
  ...accountScreens,
  ...beneficiaryScreens,
  ...billScreens,
  ...cardScreens,
  ...getPaidScreens,
  ...inboxScreens,
  ...identityScreens,
  ...moneyScreens,
  ...planScreens,
  ...privacyScreens,
  ...statementScreens,
  ...supportScreens,
  ...walletScreens,
};
