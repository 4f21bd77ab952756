import type { BeneficiaryKind } from '../beneficiaries';
import {
  STABLECOIN_NETWORKS,
  STABLECOINS,
  type Currency,
  type Network,
} from '../currency';

export interface Account {
  kind: BeneficiaryKind;
  /** The canonical form: two spellings of one account compare equal. */
  accountRef: string;
  country: string | null;
  network: Network | null;
}

export type AccountProblem =
  | 'empty'
  | 'unrecognized'
  | 'multiple_accounts'
  | 'iban_length'
  | 'iban_checksum'
  | 'iban_outside_sepa'
  | 'digit_count'
  | 'cbu_checksum'
  | 'cci_checksum'
  | 'evm_format'
  | 'evm_checksum'
  | 'tron_checksum'
  | 'zero_account'
  | 'token_contract'
  | 'unsupported_chain'
  | 'unsupported_token'
  | 'invalid_payment_request';

/** The optional fields are those that a payment URI or QR code states. */
export interface ValidAccount {
  status: 'valid';
  account: Account;
  currency?: Currency;
  amount?: string;
  name?: string;
}

export type ParsedAccount =
  ValidAccount | { status: 'invalid'; problem: AccountProblem };

const BANK_CURRENCIES = { iban: 'EUR', ar_cbu: 'ARS', pe_cci: 'PEN' } as const;

export function acceptAccount(account: Account): ParsedAccount {
  return { status: 'valid', account };
}

export function rejectAccount(problem: AccountProblem): ParsedAccount {
  return { status: 'invalid', problem };
}

export function getPayableCurrencies({
  account: { kind, network },
  currency,
}: ValidAccount): Currency[] {
  if (currency) {
    return [currency];
  }
  if (kind !== 'crypto') {
    return [BANK_CURRENCIES[kind]];
  }
  return STABLECOINS.filter(
    coin => network !== null && STABLECOIN_NETWORKS[coin].includes(network),
  );
}
