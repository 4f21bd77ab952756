import type { Locale } from '@orilla/contract/common';

const en = {
  holder: 'Account holder',
  residence: 'Country of residence',
  issuedAt: 'Issued',
  wallet: 'Wallet',
  reference: 'Reference',
  euroValue: 'Value in euros',
  formatPageNumber: (page: number, pageCount?: number) =>
    pageCount ? `Page ${page} of ${pageCount}` : `Page ${page}`,
  wallets: {
    EUR: 'Euro (EUR)',
    ARS: 'Argentine peso (ARS)',
    PEN: 'Peruvian sol (PEN)',
    USDT: 'Tether (USDT)',
    USDC: 'USD Coin (USDC)',
  },
};

export const DOCUMENT_TEXT: Record<Locale, typeof en> = {
  en,
  es: {
    holder: 'Titular de la cuenta',
    residence: 'País de residencia',
    issuedAt: 'Fecha de emisión',
    wallet: 'Billetera',
    reference: 'Referencia',
    euroValue: 'Valor en euros',
    formatPageNumber: (page, pageCount) =>
      pageCount ? `Página ${page} de ${pageCount}` : `Página ${page}`,
    wallets: {
      ...en.wallets,
      ARS: 'Peso argentino (ARS)',
      PEN: 'Sol peruano (PEN)',
    },
  },
};
