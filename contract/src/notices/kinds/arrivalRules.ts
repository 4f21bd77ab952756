import type { Locale } from '../../common';
import type { Currency } from '../../currency';
import type { ErrorCode } from '../../errors';
import { defineNotice } from '../defineNotice';
import { getReceiptTarget } from '../getReceiptTarget';

interface ConversionParams {
  from: Currency;
  to: Currency;
  fromAmount: string;
}

const REFUSAL_TEXTS: Partial<Record<ErrorCode, Record<Locale, string>>> = {
  rate_unavailable: {
    en: 'There was no current rate',
    es: 'No había un tipo de cambio vigente',
  },
  wallet_maintenance: {
    en: 'A wallet was under maintenance',
    es: 'Una billetera estaba en mantenimiento',
  },
  wallet_frozen: {
    en: 'A wallet was frozen',
    es: 'Una billetera estaba congelada',
  },
  exchange_limit_exceeded: {
    en: 'It would have passed your daily exchange limit',
    es: 'Habría superado tu límite diario de cambio',
  },
  account_in_debt: {
    en: 'One of your wallets was below zero',
    es: 'Una de tus billeteras tenía saldo negativo',
  },
  insufficient_balance: {
    en: 'Part of it covered a balance below zero',
    es: 'Una parte cubrió un saldo negativo',
  },
  account_locked: {
    en: 'Your account was locked',
    es: 'Tu cuenta estaba bloqueada',
  },
  pin_locked: { en: 'Your PIN was locked', es: 'Tu PIN estaba bloqueado' },
};

const DEFAULT_REFUSAL_TEXT: Record<Locale, string> = {
  en: 'The exchange wasn’t possible',
  es: 'No fue posible hacer el cambio',
};

function getRefusalText(reason: ErrorCode, locale: Locale): string {
  return (REFUSAL_TEXTS[reason] ?? DEFAULT_REFUSAL_TEXT)[locale];
}

export const arrivalRuleNotices = {
  arrival_converted: defineNotice<
    ConversionParams & { toAmount: string; transactionId: string }
  >({
    tone: 'success',
    channels: ['toast'],
    getTarget: getReceiptTarget,
    text: {
      en: ({ from, to, fromAmount, toAmount }, { formatAmount }) => ({
        title: 'Converted on arrival',
        body: `${formatAmount(fromAmount, from)} became ${formatAmount(toAmount, to)}.`,
      }),
      es: ({ from, to, fromAmount, toAmount }, { formatAmount }) => ({
        title: 'Convertido al llegar',
        body: `Convertimos ${formatAmount(fromAmount, from)} en ${formatAmount(toAmount, to)}.`,
      }),
    },
  }),
  arrival_not_converted: defineNotice<ConversionParams & { reason: ErrorCode }>(
    {
      tone: 'warning',
      channels: ['toast', 'mail'],
      getTarget: ({ from }) => ({
        name: 'WalletDetail',
        params: { currency: from },
      }),
      text: {
        en: ({ from, to, fromAmount, reason }, { formatAmount }) => ({
          title: `Received, but not converted to ${to}`,
          body: `${getRefusalText(reason, 'en')}, so ${formatAmount(fromAmount, from)} stayed in your ${from} wallet.`,
        }),
        es: ({ from, to, fromAmount, reason }, { formatAmount }) => ({
          title: `Recibido, pero sin convertir a ${to}`,
          body: `${getRefusalText(reason, 'es')}, así que ${formatAmount(fromAmount, from)} quedaron en tu billetera de ${from}.`,
        }),
      },
    },
  ),
};
