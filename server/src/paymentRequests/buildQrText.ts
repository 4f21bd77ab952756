import type { DepositInstructions } from '@orilla/contract/deposits';

const MAX_EPC_NAME_LENGTH = 70;

/** Returns what the payer's app can scan. Peso and sol accounts have no open QR format, so they get `pageUrl`. */
export function buildQrText(
  instructions: DepositInstructions,
  amount: string,
  pageUrl: string,
): string {
  switch (instructions.kind) {
    case 'iban':
      // EPC069-12, version 2, in UTF-8. The empty line is the purpose code.
      return [
        'BCD',
        '002',
        '1',
        'SCT',
        instructions.bic,
        instructions.holderName.slice(0, MAX_EPC_NAME_LENGTH),
        instructions.iban,
        `EUR${amount}`,
        '',
        instructions.reference ?? '',
      ]
        .join('\n')
        .trimEnd();
    case 'crypto':
      return instructions.address;
    case 'ar_cbu':
    case 'pe_cci':
      return pageUrl;
  }
}
