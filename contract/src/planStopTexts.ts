import type { Locale } from './common';
import type { PlanStopReason } from './plans';

/** Shown on the plan, in the inbox and in e-mail. */
export const PLAN_STOP_TEXTS: Record<Locale, Record<PlanStopReason, string>> = {
  en: {
    plan_cap_exceeded: 'It would have cost more than the limit you set.',
    plan_nothing_due: 'Its bills had nothing owed, or its payees were removed.',
    insufficient_balance: 'The wallet that pays for it didn’t have enough.',
    account_locked: 'Your account was locked, so no money could leave it.',
    account_in_debt: 'One of your wallets was below zero.',
    unverified_limit_exceeded:
      'It would have passed the limit for unverified accounts. Verify your identity to send more.',
    exchange_limit_exceeded: 'It would have passed your daily exchange limit.',
    wallet_frozen: 'A wallet that it uses was frozen.',
    wallet_maintenance: 'A wallet that it uses was under maintenance all day.',
    rate_unavailable: 'We had no live exchange rate all day.',
    biller_unavailable: 'One of the companies didn’t answer all day.',
    other:
      'We couldn’t start its payments. Check Activity before you pay it yourself.',
  },
  es: {
    plan_cap_exceeded: 'Habría costado más que el límite que fijaste.',
    plan_nothing_due:
      'Sus servicios no tenían deuda o sus destinatarios se eliminaron.',
    insufficient_balance: 'La billetera que lo paga no tenía saldo suficiente.',
    account_locked: 'Tu cuenta estaba bloqueada y no podía salir dinero.',
    account_in_debt: 'Una de tus billeteras tenía saldo negativo.',
    unverified_limit_exceeded:
      'Habría superado el límite para cuentas sin verificar. Verifica tu identidad para enviar más.',
    exchange_limit_exceeded: 'Habría superado tu límite diario de cambio.',
    wallet_frozen: 'Una de las billeteras que usa estaba congelada.',
    wallet_maintenance:
      'Una de las billeteras que usa estuvo en mantenimiento todo el día.',
    rate_unavailable: 'No tuvimos un tipo de cambio vigente en todo el día.',
    biller_unavailable: 'Una de las empresas no respondió en todo el día.',
    other:
      'No pudimos iniciar sus pagos. Revisa Actividad antes de pagarlo tú.',
  },
};
