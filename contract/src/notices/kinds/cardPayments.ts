import { DECLINE_TEXTS } from '../../cardDeclineTexts';
import type { DeclineReason } from '../../cardPayments';
import type { Currency } from '../../currency';
import { defineNotice } from '../defineNotice';
import { getReceiptTarget } from '../getReceiptTarget';

export interface CardPaymentNoticeParams {
  transactionId: string;
  /** Positive. */
  amount: string;
  currency: Currency;
  merchantName: string;
}

export const cardPaymentNotices = {
  card_payment_made: defineNotice<CardPaymentNoticeParams>({
    tone: 'success',
    channels: ['toast'],
    getTarget: getReceiptTarget,
    text: {
      en: ({ amount, currency, merchantName }, { formatAmount }) => ({
        title: `${formatAmount(amount, currency)} at ${merchantName}`,
        body: `With your card, from your ${currency} wallet.`,
      }),
      es: ({ amount, currency, merchantName }, { formatAmount }) => ({
        title: `${formatAmount(amount, currency)} en ${merchantName}`,
        body: `Con tu tarjeta, desde tu billetera en ${currency}.`,
      }),
    },
  }),
  card_payment_declined: defineNotice<
    CardPaymentNoticeParams & { reason: DeclineReason }
  >({
    tone: 'error',
    channels: ['toast'],
    getTarget: getReceiptTarget,
    text: {
      en: ({ amount, currency, merchantName, reason }, { formatAmount }) => {
        const [cause, remedy] = DECLINE_TEXTS.en[reason];
        return {
          title: `Declined: ${cause}`,
          body: `${formatAmount(amount, currency)} at ${merchantName}. ${remedy}`,
        };
      },
      es: ({ amount, currency, merchantName, reason }, { formatAmount }) => {
        const [cause, remedy] = DECLINE_TEXTS.es[reason];
        return {
          title: `Rechazado: ${cause}`,
          body: `${formatAmount(amount, currency)} en ${merchantName}. ${remedy}`,
        };
      },
    },
  }),
  card_payment_changed: defineNotice<CardPaymentNoticeParams>({
    tone: 'info',
    channels: ['toast'],
    getTarget: getReceiptTarget,
    text: {
      en: ({ amount, currency, merchantName }, { formatAmount }) => ({
        title: 'Card payment updated',
        body: `The total at ${merchantName} is now ${formatAmount(amount, currency)}.`,
      }),
      es: ({ amount, currency, merchantName }, { formatAmount }) => ({
        title: 'Pago con tarjeta actualizado',
        body: `El total en ${merchantName} ahora es ${formatAmount(amount, currency)}.`,
      }),
    },
  }),
  card_payment_released: defineNotice<CardPaymentNoticeParams>({
    tone: 'info',
    channels: ['toast'],
    getTarget: getReceiptTarget,
    text: {
      en: ({ amount, currency, merchantName }, { formatAmount }) => ({
        title: 'Card payment cancelled',
        body: `${formatAmount(amount, currency)} for ${merchantName} is available again.`,
      }),
      es: ({ amount, currency, merchantName }, { formatAmount }) => ({
        title: 'Pago con tarjeta cancelado',
        body: `Vuelves a disponer de ${formatAmount(amount, currency)} del pago en ${merchantName}.`,
      }),
    },
  }),
  card_payment_refunded: defineNotice<CardPaymentNoticeParams>({
    tone: 'success',
    channels: ['toast'],
    getTarget: getReceiptTarget,
    text: {
      en: ({ amount, currency, merchantName }, { formatAmount }) => ({
        title: 'Refund received',
        body: `${merchantName} paid back ${formatAmount(amount, currency)}.`,
      }),
      es: ({ amount, currency, merchantName }, { formatAmount }) => ({
        title: 'Reembolso recibido',
        body: `${merchantName} te devolvió ${formatAmount(amount, currency)}.`,
      }),
    },
  }),
};
