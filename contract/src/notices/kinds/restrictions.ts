import type { Locale } from '../../common';
import type { Currency } from '../../currency';
import { defineNotice, type NoticeTarget } from '../defineNotice';

interface WalletParams {
  currency: Currency;
}

interface RestrictionParams extends WalletParams {
  /** The agent's explanation. */
  message: Record<Locale, string>;
}

function getWalletTarget({ currency }: WalletParams): NoticeTarget {
  return { name: 'WalletDetail', params: { currency } };
}

export const restrictionNotices = {
  maintenance_started: defineNotice<RestrictionParams>({
    tone: 'warning',
    channels: ['toast'],
    getTarget: getWalletTarget,
    text: {
      en: ({ currency, message }) => ({
        title: `Your ${currency} wallet is under maintenance`,
        body: message.en,
      }),
      es: ({ currency, message }) => ({
        title: `Tu billetera de ${currency} está en mantenimiento`,
        body: message.es,
      }),
    },
  }),
  maintenance_ended: defineNotice<WalletParams>({
    tone: 'success',
    channels: ['toast'],
    getTarget: getWalletTarget,
    text: {
      en: ({ currency }) => ({
        title: 'Maintenance has ended',
        body: `We’ve finished the work on your ${currency} wallet.`,
      }),
      es: ({ currency }) => ({
        title: 'Terminó el mantenimiento',
        body: `Ya terminamos los trabajos en tu billetera de ${currency}.`,
      }),
    },
  }),
  wallet_frozen: defineNotice<RestrictionParams>({
    tone: 'error',
    channels: ['toast', 'mail'],
    getTarget: getWalletTarget,
    text: {
      en: ({ currency, message }) => ({
        title: `Your ${currency} wallet is frozen`,
        body: message.en,
      }),
      es: ({ currency, message }) => ({
        title: `Tu billetera de ${currency} está congelada`,
        body: message.es,
      }),
    },
  }),
  wallet_unfrozen: defineNotice<WalletParams>({
    tone: 'success',
    channels: ['toast', 'mail'],
    getTarget: getWalletTarget,
    text: {
      en: ({ currency }) => ({
        title: 'Wallet unfrozen',
        body: `We’ve lifted the freeze on your ${currency} wallet.`,
      }),
      es: ({ currency }) => ({
        title: 'Billetera descongelada',
        body: `Ya descongelamos tu billetera de ${currency}.`,
      }),
    },
  }),
};
