import type { CardChannel, Merchant } from '@orilla/contract/cardPayments';

export interface SandboxMerchant extends Merchant {
  channel: CardChannel;
  currency: 'EUR' | 'ARS' | 'PEN' | 'GBP' | 'JPY' | 'USD';
  defaultAmount: string;
}

function defineMerchant(
  name: string,
  country: string,
  categoryCode: string,
  channel: CardChannel,
  [defaultAmount, currency]: [string, SandboxMerchant['currency']],
): SandboxMerchant {
  return { name, country, categoryCode, channel, currency, defaultAmount };
}

export const MERCHANTS = {
  supermarket: defineMerchant('Mercado Ejemplo', 'ES', '5411', 'in_store', [
    '23.40',
    'EUR',
  ]),
  metro: defineMerchant('Metro Ejemplo', 'ES', '4111', 'in_store', [
    '12.20',
    'EUR',
  ]),
  airline: defineMerchant('Vuelos Muestra', 'ES', '4511', 'online', [
    '310',
    'EUR',
  ]),
  grill: defineMerchant('Parrilla Ejemplo', 'AR', '5812', 'in_store', [
    '48500',
    'ARS',
  ]),
  cevicheria: defineMerchant('Cevichería Muestra', 'PE', '5812', 'in_store', [
    '86',
    'PEN',
  ]),
  hotel: defineMerchant('Example Hotel London', 'GB', '7011', 'in_store', [
    '140',
    'GBP',
  ]),
  ramen: defineMerchant('Sample Ramen Tokyo', 'JP', '5812', 'in_store', [
    '4800',
    'JPY',
  ]),
  bookshop: defineMerchant('Example Books', 'US', '5942', 'online', [
    '18.99',
    'USD',
  ]),
  madridAtm: defineMerchant('ATM Madrid', 'ES', '6011', 'atm', ['50', 'EUR']),
  buenosAiresAtm: defineMerchant('ATM Buenos Aires', 'AR', '6011', 'atm', [
    '60000',
    'ARS',
  ]),
  limaAtm: defineMerchant('ATM Lima', 'PE', '6011', 'atm', ['200', 'PEN']),
  tokyoAtm: defineMerchant('ATM Tokyo', 'JP', '6011', 'atm', ['10000', 'JPY']),
};

export type MerchantId = keyof typeof MERCHANTS;

export const MERCHANT_IDS = Object.keys(MERCHANTS) as MerchantId[];
