import type { DeclineReason } from './cardPayments';
import type { Locale } from './common';

type DeclineText = [cause: string, remedy: string];

/** Shared by notices and receipts. A cause follows "Declined:". */
export const DECLINE_TEXTS: Record<
  Locale,
  Record<DeclineReason, DeclineText>
> = {
  en: {
    card_inactive: [
      'card not active',
      'Activate the card in Cards once it arrives.',
    ],
    card_frozen: ['card frozen', 'Unfreeze the card and try again.'],
    card_blocked: [
      'frozen by Orilla',
      'Contact support to use the card again.',
    ],
    card_cancelled: [
      'card cancelled',
      'Pay with another card, or order a new one.',
    ],
    card_expired: [
      'card expired',
      'Order a replacement in the card’s settings.',
    ],
    online_disabled: [
      'online payments off',
      'Turn on online payments in Limits and try again.',
    ],
    cash_disabled: [
      'cash withdrawals off',
      'Turn on cash withdrawals in Limits and try again.',
    ],
    abroad_disabled: [
      'use abroad off',
      'Turn on use abroad in Limits and try again.',
    ],
    monthly_limit_exceeded: [
      'over monthly limit',
      'Raise the card’s monthly limit and try again.',
    ],
    identity_unverified: [
      'identity not verified',
      'Verify your identity to use the card.',
    ],
    account_locked: [
      'account locked',
      'Recover your account to use the card again.',
    ],
    pin_locked: [
      'too many wrong PINs',
      'Wait 15 minutes for your account to unlock and try again.',
    ],
    wallet_maintenance: [
      'wallet in maintenance',
      'Let the card pay from another wallet and try again.',
    ],
    wallet_frozen: [
      'wallet frozen',
      'Let the card pay from another wallet, or contact support.',
    ],
    account_in_debt: [
      'wallet below zero',
      'Cover the negative balance and try again.',
    ],
    insufficient_balance: [
      'not enough money',
      'Add money, or let the card pay from another wallet.',
    ],
    rate_unavailable: [
      'no live rate',
      'Try again in a moment, or pay from the wallet in the card’s own currency.',
    ],
  },
  es: {
    card_inactive: [
      'tarjeta sin activar',
      'Activa la tarjeta en Tarjetas cuando llegue.',
    ],
    card_frozen: [
      'tarjeta congelada',
      'Descongela la tarjeta y vuelve a intentarlo.',
    ],
    card_blocked: [
      'congelada por Orilla',
      'Contacta a soporte para volver a usar la tarjeta.',
    ],
    card_cancelled: [
      'tarjeta cancelada',
      'Paga con otra tarjeta o pide una nueva.',
    ],
    card_expired: [
      'tarjeta vencida',
      'Pide un reemplazo en los ajustes de la tarjeta.',
    ],
    online_disabled: [
      'sin pagos en línea',
      'Activa los pagos en línea en Límites y vuelve a intentarlo.',
    ],
    cash_disabled: [
      'sin retiros de efectivo',
      'Activa los retiros de efectivo en Límites y vuelve a intentarlo.',
    ],
    abroad_disabled: [
      'sin uso en el exterior',
      'Activa el uso en el exterior en Límites y vuelve a intentarlo.',
    ],
    monthly_limit_exceeded: [
      'límite mensual',
      'Sube el límite mensual de la tarjeta y vuelve a intentarlo.',
    ],
    identity_unverified: [
      'identidad sin verificar',
      'Verifica tu identidad para usar la tarjeta.',
    ],
    account_locked: [
      'cuenta bloqueada',
      'Recupera tu cuenta para volver a usar la tarjeta.',
    ],
    pin_locked: [
      'PIN bloqueado',
      'Espera 15 minutos a que se desbloquee tu cuenta y vuelve a intentarlo.',
    ],
    wallet_maintenance: [
      'en mantenimiento',
      'Elige otra billetera para la tarjeta y vuelve a intentarlo.',
    ],
    wallet_frozen: [
      'billetera congelada',
      'Elige otra billetera para la tarjeta o contacta a soporte.',
    ],
    account_in_debt: [
      'saldo negativo',
      'Cubre el saldo negativo y vuelve a intentarlo.',
    ],
    insufficient_balance: [
      'saldo insuficiente',
      'Agrega dinero o elige otra billetera para la tarjeta.',
    ],
    rate_unavailable: [
      'sin tipo de cambio',
      'Inténtalo en un momento o paga desde la billetera en la moneda de la tarjeta.',
    ],
  },
};
