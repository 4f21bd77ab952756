import { z } from 'zod';
import { EU_COUNTRY_CODES } from './countries';
import type { Currency } from './currency';

export const cardProgramSchema = z.enum(['EU_VISA', 'AR_VISA', 'PE_MC']);
export type CardProgram = z.infer<typeof cardProgramSchema>;

/** `wallet` requires that the wallet of the program's currency is active. */
export const cardConditionSchema = z.enum(['identity', 'iban', 'wallet']);
export type CardCondition = z.infer<typeof cardConditionSchema>;

interface CardProgramRules {
  network: 'VISA' | 'Mastercard';
  /** The currency in which the network bills every purchase. */
  currency: Currency;
  /** A merchant in any other country is abroad. */
  domesticCountries: readonly string[];
  conditions: CardCondition[];
}

export const CARD_PROGRAMS: Record<CardProgram, CardProgramRules> = {
  EU_VISA: {
    network: 'VISA',
    currency: 'EUR',
    domesticCountries: EU_COUNTRY_CODES,
    conditions: ['identity', 'iban'],
  },
  AR_VISA: {
    network: 'VISA',
    currency: 'ARS',
    domesticCountries: ['AR'],
    conditions: ['identity', 'wallet'],
  },
  PE_MC: {
    network: 'Mastercard',
    currency: 'PEN',
    domesticCountries: ['PE'],
    conditions: ['identity', 'wallet'],
  },
};
