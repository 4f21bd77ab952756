import {
  getAccountLabel,
  groupAccountRef,
  NETWORK_NAMES,
  type AccountIdentifier,
} from '@orilla/contract/accounts/format';
import type { Network } from '@orilla/contract/currency';
import type { DepositInstructions } from '@orilla/contract/deposits';
import { i18n } from '../../i18n';

export interface DepositField {
  label: string;
  /** What is copied and shared. */
  value: string;
  /** `value` in groups that are easier to read. */
  groupedValue?: string;
}

export function getNetworkLabel(network: Network): string {
  return `${network} · ${NETWORK_NAMES[network]}`;
}

function createAccountField(account: AccountIdentifier): DepositField {
  return {
    label: getAccountLabel(account),
    value: account.accountRef,
    groupedValue: groupAccountRef(account),
  };
}

function createOptionalField(
  label: string,
  value: string | null,
): DepositField[] {
  return value === null ? [] : [{ label, value }];
}

/** Lists what a sender must enter, in display order. */
export function getDepositFields(
  instructions: DepositInstructions,
): DepositField[] {
  const t = i18n.getFixedT(null, 'deposit', 'fields');
  switch (instructions.kind) {
    case 'iban':
      return [
        { label: t('holderName'), value: instructions.holderName },
        createAccountField({ kind: 'iban', accountRef: instructions.iban }),
        { label: t('bic'), value: instructions.bic },
        ...createOptionalField(t('reference'), instructions.reference),
      ];
    case 'ar_cbu':
    case 'pe_cci':
      return [
        { label: t('holderName'), value: instructions.holderName },
        createAccountField(instructions),
        ...createOptionalField(t('alias'), instructions.alias),
        { label: t('bankName'), value: instructions.bankName },
      ];
    case 'crypto':
      return [
        { label: t('network'), value: getNetworkLabel(instructions.network) },
        { label: t('address'), value: instructions.address },
      ];
  }
}
