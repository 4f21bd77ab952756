import { z } from 'zod';

export const CURRENCIES = ['EUR', 'ARS', 'PEN', 'USDT', 'USDC'] as const;
export const currencySchema = z.enum(CURRENCIES);
export type Currency = z.infer<typeof currencySchema>;

export const DECIMAL_PLACES: Record<Currency, number> = {
  EUR: 2,
  ARS: 2,
  PEN: 2,
  USDT: 6,
  USDC: 6,
};

export const STABLECOINS = ['USDT', 'USDC'] as const;
export type Stablecoin = (typeof STABLECOINS)[number];

export const NETWORKS = ['TRC20', 'ERC20'] as const;
export const networkSchema = z.enum(NETWORKS);
export type Network = z.infer<typeof networkSchema>;

// USDC's issuer no longer supports Tron.
export const STABLECOIN_NETWORKS: Record<
  Stablecoin,
  readonly [Network, ...Network[]]
> = {
  USDT: ['TRC20', 'ERC20'],
  USDC: ['ERC20'],
};

export function isStablecoin(currency: Currency): currency is Stablecoin {
  return currency in STABLECOIN_NETWORKS;
}
