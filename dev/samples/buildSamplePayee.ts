import type { BeneficiaryRequest } from '@orilla/contract/beneficiaries';
import {
  deriveCbu,
  deriveCci,
  deriveChainAddress,
  deriveIban,
} from '../sandbox/accountNumbers';

/** Builds a payee whose invented account is derived from `name`. */
export function buildSamplePayee(
  name: string,
  currency: BeneficiaryRequest['currency'],
): BeneficiaryRequest {
  switch (currency) {
    case 'EUR':
      return { name, currency, kind: 'iban', accountRef: deriveIban(name) };
    case 'ARS':
      return { name, currency, kind: 'ar_cbu', accountRef: deriveCbu(name) };
    case 'PEN':
      return { name, currency, kind: 'pe_cci', accountRef: deriveCci(name) };
    default: {
      const network = currency === 'USDT' ? 'TRC20' : 'ERC20';
      const accountRef = deriveChainAddress(network, name);
      return { name, currency, kind: 'crypto', network, accountRef };
    }
  }
}
