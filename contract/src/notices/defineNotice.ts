import type { Locale } from '../common';
import type { Currency } from '../currency';
import type { PlanCurrency } from '../plans';

/** A route of the app with its params. */
export type NoticeTarget =
  | {
      name: 'Tabs';
      params: { screen: 'Cards'; params: { cardId?: string } };
      pop: true;
    }
  | { name: 'Receipt'; params: { transactionId: string } }
  | { name: 'WalletDetail'; params: { currency: Currency } }
  | { name: 'Deposit'; params: { currency: Currency } }
  | { name: 'Exchange'; params: { currency: Currency; to: Currency } }
  | { name: 'PaymentRequest'; params: { requestId: string } }
  | { name: 'Plan'; params: { currency: PlanCurrency } }
  | { name: 'PlanRun'; params: { transactionId: string } }
  | { name: 'Identity'; params: undefined }
  | { name: 'DeleteAccount'; params: undefined }
  | { name: 'Profile'; params: undefined }
  | { name: 'Iban'; params: undefined }
  | { name: 'Security'; params: undefined }
  | { name: 'Devices'; params: undefined }
  | { name: 'Ticket'; params: { ticketId: string } };

/** Writes values for the reader: by the phone's settings in the app, by the profile in e-mail. */
export interface NoticeFormatter {
  formatAmount(amount: string, currency: Currency): string;
  formatRateValue(rate: string): string;
  formatDateTime(timestamp: string): string;
}

export interface NoticeText {
  title: string;
  body: string;
}

export interface NoticeDefinition<Params> {
  tone: 'info' | 'success' | 'warning' | 'error';
  /** Where the notice goes besides the inbox. */
  channels: ('toast' | 'mail')[];
  getTarget?(params: Params): NoticeTarget;
  text: Record<
    Locale,
    (params: Params, formatter: NoticeFormatter) => NoticeText
  >;
}

/** `Params` is stored as JSON, so amounts are decimal strings and times are ISO 8601 strings. */
export function defineNotice<Params extends object = object>(
  definition: NoticeDefinition<Params>,
): NoticeDefinition<Params> {
  return definition;
}
