import type { Currency } from '../../currency';
import { defineNotice } from '../defineNotice';
import { getReceiptTarget } from '../getReceiptTarget';

interface TransactionParams {
  transactionId: string;
  /** Unsigned. */
  amount: string;
  currency: Currency;
  counterparty: string | null;
}

/** Returns ` to Marta`, or nothing if `counterparty` is unknown. */
function formatParty(preposition: string, counterparty: string | null): string {
  return counterparty ? ` ${preposition} ${counterparty}` : '';
}

// No transaction notice has a toast, because the app shows one for the transaction's own live event.
export const moneyNotices = {
  money_received: defineNotice<TransactionParams>({
    tone: 'success',
    channels: [],
    getTarget: getReceiptTarget,
    text: {
      en: ({ amount, currency, counterparty }, { formatAmount }) => ({
        title: 'Money received',
        body: `You received ${formatAmount(amount, currency)}${formatParty('from', counterparty)}.`,
      }),
      es: ({ amount, currency, counterparty }, { formatAmount }) => ({
        title: 'Recibiste dinero',
        body: `Te llegaron ${formatAmount(amount, currency)}${formatParty('de', counterparty)}.`,
      }),
    },
  }),
  deposit_recalled: defineNotice<TransactionParams>({
    tone: 'warning',
    channels: ['mail'],
    getTarget: getReceiptTarget,
    text: {
      en: ({ amount, currency, counterparty }, { formatAmount }) => ({
        title: 'Deposit taken back',
        body: `The sender’s bank took back the deposit of ${formatAmount(amount, currency)}${formatParty('from', counterparty)}.`,
      }),
      es: ({ amount, currency, counterparty }, { formatAmount }) => ({
        title: 'Depósito anulado',
        body: `El banco del remitente anuló el depósito de ${formatAmount(amount, currency)}${formatParty('que hizo', counterparty)}.`,
      }),
    },
  }),
  payment_completed: defineNotice<TransactionParams>({
    tone: 'success',
    channels: [],
    getTarget: getReceiptTarget,
    text: {
      en: ({ amount, currency, counterparty }, { formatAmount }) => ({
        title: 'Payment delivered',
        body: `Your payment of ${formatAmount(amount, currency)}${formatParty('to', counterparty)} has arrived.`,
      }),
      es: ({ amount, currency, counterparty }, { formatAmount }) => ({
        title: 'Pago entregado',
        body: `Tu pago de ${formatAmount(amount, currency)}${formatParty('a', counterparty)} ya llegó.`,
      }),
    },
  }),
  payment_failed: defineNotice<TransactionParams>({
    tone: 'error',
    channels: ['mail'],
    getTarget: getReceiptTarget,
    text: {
      en: ({ amount, currency, counterparty }, { formatAmount }) => ({
        title: 'Payment failed',
        body: `Your payment of ${formatAmount(amount, currency)}${formatParty('to', counterparty)} didn’t go through. The money is back in your wallet.`,
      }),
      es: ({ amount, currency, counterparty }, { formatAmount }) => ({
        title: 'El pago no se completó',
        body: `No se pudo hacer tu pago de ${formatAmount(amount, currency)}${formatParty('a', counterparty)}. El dinero volvió a tu billetera.`,
      }),
    },
  }),
  payment_reversed: defineNotice<TransactionParams>({
    tone: 'warning',
    channels: ['mail'],
    getTarget: getReceiptTarget,
    text: {
      en: ({ amount, currency, counterparty }, { formatAmount }) => ({
        title: 'Payment returned',
        body: `Your payment of ${formatAmount(amount, currency)}${formatParty('to', counterparty)} was returned. The money is back in your wallet.`,
      }),
      es: ({ amount, currency, counterparty }, { formatAmount }) => ({
        title: 'Pago devuelto',
        body: `Tu pago de ${formatAmount(amount, currency)}${formatParty('a', counterparty)} fue devuelto. El dinero volvió a tu billetera.`,
      }),
    },
  }),
  payment_delayed: defineNotice<TransactionParams>({
    tone: 'warning',
    channels: ['mail'],
    getTarget: getReceiptTarget,
    text: {
      en: ({ amount, currency, counterparty }, { formatAmount }) => ({
        title: 'Your payment is taking longer',
        body: `Your payment of ${formatAmount(amount, currency)}${formatParty('to', counterparty)} isn’t confirmed yet. We’ve opened a support ticket to look into it, so don’t send it again.`,
      }),
      es: ({ amount, currency, counterparty }, { formatAmount }) => ({
        title: 'Tu pago está tardando más',
        body: `Tu pago de ${formatAmount(amount, currency)}${formatParty('a', counterparty)} aún no se confirmó. Abrimos una consulta con soporte para revisarlo, así que no vuelvas a enviarlo.`,
      }),
    },
  }),
  correction_credited: defineNotice<TransactionParams>({
    tone: 'info',
    channels: ['mail'],
    getTarget: getReceiptTarget,
    text: {
      en: ({ amount, currency }, { formatAmount }) => ({
        title: 'We corrected your balance',
        body: `We added ${formatAmount(amount, currency)} to your wallet. Support can tell you why.`,
      }),
      es: ({ amount, currency }, { formatAmount }) => ({
        title: 'Corregimos tu saldo',
        body: `Agregamos ${formatAmount(amount, currency)} a tu billetera. Soporte puede explicarte el motivo.`,
      }),
    },
  }),
  correction_debited: defineNotice<TransactionParams>({
    tone: 'warning',
    channels: ['mail'],
    getTarget: getReceiptTarget,
    text: {
      en: ({ amount, currency }, { formatAmount }) => ({
        title: 'We corrected your balance',
        body: `We deducted ${formatAmount(amount, currency)} from your wallet. Support can tell you why.`,
      }),
      es: ({ amount, currency }, { formatAmount }) => ({
        title: 'Corregimos tu saldo',
        body: `Descontamos ${formatAmount(amount, currency)} de tu billetera. Soporte puede explicarte el motivo.`,
      }),
    },
  }),
  wallet_in_debt: defineNotice<{ amount: string; currency: Currency }>({
    tone: 'error',
    channels: ['toast', 'mail'],
    getTarget: ({ currency }) => ({ name: 'Deposit', params: { currency } }),
    text: {
      en: ({ amount, currency }, { formatAmount }) => ({
        title: `Your ${currency} wallet is below zero`,
        body: `Add ${formatAmount(amount, currency)} to it to move money from your wallets again.`,
      }),
      es: ({ amount, currency }, { formatAmount }) => ({
        title: `Tu billetera de ${currency} tiene saldo negativo`,
        body: `Agrégale ${formatAmount(amount, currency)} para volver a mover dinero desde tus billeteras.`,
      }),
    },
  }),
};
