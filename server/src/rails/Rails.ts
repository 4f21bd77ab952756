import type { Network } from '@orilla/contract/currency';
import type { RailName } from '@orilla/contract/staff/reconciliation';
import type { BalanceRail } from './balances/BalanceRail';
import type { BillRail } from './bills/BillRail';
import type { CardRail } from './cards/CardRail';
import type { ChainRail } from './chains/ChainRail';
import type { DepositAddressRail } from './chains/DepositAddressRail';
import type { IbanRail } from './ibans/IbanRail';
import type { LocalDepositRail } from './localDeposits/LocalDepositRail';
import type { MailRail } from './mail/MailRail';
import type { PayeeNameRail } from './payeeNames/PayeeNameRail';
import type { PayoutRail, PayoutRailName } from './payout/PayoutRail';
import type { PriceFeed } from './priceFeeds/PriceFeed';
import type { BankServer } from './sepa/BankServer';
import type { CollectionAccount } from './sepa/CollectionAccount';
import type { SmsRail } from './sms/SmsRail';

/** The outside systems. An absent rail has no settings and is reported as unavailable. */
export interface Rails {
  mail: MailRail;
  sms?: SmsRail;
  priceFeeds?: PriceFeed[];
  payeeNames?: PayeeNameRail;
  payouts?: Partial<Record<PayoutRailName, PayoutRail>>;
  balances?: Partial<Record<RailName, BalanceRail>>;
  collectionAccount?: CollectionAccount;
  bankServer?: BankServer;
  bills?: BillRail;
  ibans?: IbanRail;
  cards?: CardRail;
  localDeposits?: LocalDepositRail;
  depositAddresses?: Partial<Record<Network, DepositAddressRail>>;
  chains?: Partial<Record<Network, ChainRail>>;
}
