import { CODE_LIFETIME_MINUTES } from '@orilla/contract/auth';
import type { Locale } from '@orilla/contract/common';
import type { MailMessage } from '../rails/mail/MailRail';
import { renderMail } from '../rails/mail/renderMail';

const TITLES = {
  sign_in: {
    en: 'Your Orilla sign-in code',
    es: 'Tu código para entrar en Orilla',
  },
  staff_sign_in: {
    en: 'Your Orilla console code',
    es: 'Tu código para la consola de Orilla',
  },
  verify_phone: { en: 'Your Orilla phone code', es: 'Tu código de Orilla' },
  change_contact: {
    en: 'Your Orilla confirmation code',
    es: 'Tu código de Orilla',
  },
  reset_pin: {
    en: 'Your code to reset your Orilla PIN',
    es: 'Código para cambiar tu PIN Orilla',
  },
  recover_account: {
    en: 'Your Orilla recovery code',
    es: 'Código de recuperación de Orilla',
  },
} satisfies Record<string, Record<Locale, string>>;

const VALIDITY_NOTES: Record<Locale, string> = {
  en: `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
  es: `Sirve una sola vez, durante los próximos ${CODE_LIFETIME_MINUTES} minutos.`,
};

const UNREQUESTED_NOTES: Record<Locale, string> = {
  en: "If you didn't ask for it, you can ignore this email.",
  es: 'Si no lo pediste, puedes ignorar este correo.',
};

// An accent limits one SMS to 70 characters.
const SMS_WARNINGS: Record<Locale, string> = {
  en: "Don't share it with anyone.",
  es: 'No lo compartas con nadie.',
};

export type CodePurpose = keyof typeof TITLES;

export interface CodeMessage {
  purpose: CodePurpose;
  recipient: string;
  locale: Locale;
  code: string;
}

export function renderCodeMail({
  purpose,
  recipient,
  locale,
  code,
}: CodeMessage): MailMessage {
  return renderMail({
    to: recipient,
    locale,
    subject: TITLES[purpose][locale],
    code,
    paragraphs: [VALIDITY_NOTES[locale], UNREQUESTED_NOTES[locale]],
  });
}

export function renderCodeSms({ purpose, locale, code }: CodeMessage): string {
  return `${TITLES[purpose][locale]}: ${code}. ${SMS_WARNINGS[locale]}`;
}
