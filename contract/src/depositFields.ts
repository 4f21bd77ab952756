import {
  getAccountLabel,
  groupAccountRef,
  NETWORK_NAMES,
  type AccountIdentifier,
} from './accounts/format';
import type { Network } from './currency';
import type { DepositInstructions } from './deposits';

export type DepositFieldName =
  | 'holderName'
  | 'bic'
  | 'reference'
  | 'alias'
  | 'bankName'
  | 'network'
  | 'address';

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
export function listDepositFields(
  instructions: DepositInstructions,
  getLabel: (name: DepositFieldName) => string,
): DepositField[] {
  switch (instructions.kind) {
    case 'iban':
      return [
        { label: getLabel('holderName'), value: instructions.holderName },
        createAccountField({ kind: 'iban', accountRef: instructions.iban }),
        { label: getLabel('bic'), value: instructions.bic },
        ...createOptionalField(getLabel('reference'), instructions.reference),
      ];
    case 'ar_cbu':
    case 'pe_cci':
      return [
        { label: getLabel('holderName'), value: instructions.holderName },
        createAccountField(instructions),
        ...createOptionalField(getLabel('alias'), instructions.alias),
        { label: getLabel('bankName'), value: instructions.bankName },
      ];
    case 'crypto':
      return [
        {
          label: getLabel('network'),
          value: getNetworkLabel(instructions.network),
        },
        { label: getLabel('address'), value: instructions.address },
      ];
  }
}
