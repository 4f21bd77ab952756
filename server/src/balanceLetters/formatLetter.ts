import { sumDecimals } from '@orilla/contract/amount';
import type { Locale } from '@orilla/contract/common';
import { getCountryName } from '@orilla/contract/countryNames';
import type { Database } from '../database/tables';
import { createDocumentFormatter } from '../documents/createDocumentFormatter';
import { DOCUMENT_TEXT } from '../documents/documentText';
import { getProfileRow } from '../profiles/getProfile';
import { toReference } from '../transactions/reference';
import type { BalanceLetterRow } from './tables';

/** The values of a letter as its PDF and its public page both write them. */
export interface FormattedLetter {
  name: string;
  birthDate: string;
  residence: string;
  openingDate: string;
  reference: string;
  issuedAt: string;
  expiryDate: string;
  balances: { wallet: string; amount: string; euroValue: string }[];
  total: string;
}

export async function formatLetter(
  database: Database,
  letter: BalanceLetterRow,
  locale: Locale,
): Promise<FormattedLetter> {
  const profile = await getProfileRow(database, letter.profileId);
  const formatter = createDocumentFormatter(
    { locale, timeZone: letter.timeZone },
    profile.residenceCountry,
  );
  const total = sumDecimals(letter.balances.map(balance => balance.euroValue));
  return {
    name: profile.fullName,
    birthDate: formatter.formatCalendarDate(profile.birthDate),
    residence: getCountryName(profile.residenceCountry, locale),
    openingDate: formatter.formatDate(profile.createdAt),
    reference: toReference(letter.id),
    issuedAt: formatter.formatDateTime(letter.createdAt),
    expiryDate: formatter.formatDate(letter.expiresAt),
    balances: letter.balances.map(({ currency, amount, euroValue }) => ({
      wallet: DOCUMENT_TEXT[locale].wallets[currency],
      amount: formatter.formatAmount(amount, currency),
      euroValue: formatter.formatAmount(euroValue, 'EUR'),
    })),
    total: formatter.formatAmount(total.toFixed(), 'EUR'),
  };
}
