import type { Locale } from '@orilla/contract/common';
import type { MailMessage } from '../rails/mail/MailRail';
import { renderMail } from '../rails/mail/renderMail';

const ERASURE_TEXT = {
  en: {
    subject: 'Your Orilla account has been deleted',
    erased:
      'We’ve erased your personal data, and this is our last message. You can open a new account with this email at any time.',
    sealed:
      'Because money moved through the account, the law requires us to keep your identity record and bank files for a time. They are sealed, and are destroyed when that time ends.',
  },
  es: {
    subject: 'Tu cuenta de Orilla fue eliminada',
    erased:
      'Borramos tus datos personales y este es nuestro último mensaje. Puedes abrir otra cuenta con este correo cuando quieras.',
    sealed:
      'Como hubo movimientos de dinero, la ley nos exige conservar tu registro de identidad y los archivos bancarios por un tiempo. Quedan sellados y se destruyen al vencer ese plazo.',
  },
};

export function renderErasureMail(
  { email, locale }: { email: string; locale: Locale },
  isSealed: boolean,
): MailMessage {
  const { subject, erased, sealed } = ERASURE_TEXT[locale];
  const paragraphs = isSealed ? [erased, sealed] : [erased];
  return renderMail({ to: email, locale, subject, paragraphs });
}
