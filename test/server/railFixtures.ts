import { buildIban } from '@orilla/contract/accounts/iban';
import type { PartnerInvoice } from '@orilla/contract/partner/bills';
import { SAMPLE_BILLERS } from '../../dev/samples/billers/sampleCatalogue';

export const TEST_PRICES = {
  ARS: '1500',
  PEN: '4',
  USDT: '1.08',
  USDC: '1.08',
};

export const TEST_BILLERS = SAMPLE_BILLERS.filter(({ region }) =>
  region?.startsWith('Todo el país'),
);

export const TEST_INVOICE: PartnerInvoice = {
  id: 'invoice-id',
  expiresAt: '2999-01-01T00:00:00Z',
  number: '0001-00000042',
  amount: '4500',
  dueDate: '2027-01-31',
};

export const WEBHOOK_SECRET = `whsec_${btoa('a-test-secret-of-enough-length')}`;

export const CARD_SECRETS = {
  number: '4111111190374821',
  cvv: '737',
  pin: '9046',
};

export const MERCHANT = {
  name: 'Mercado Ejemplo',
  country: 'ES',
  categoryCode: '5411',
};

export const COLLECTION_ACCOUNT = {
  holderName: 'Orilla Client Funds',
  iban: buildIban('LT', '9999900000000001'),
  bic: 'TESTLT20',
};
