import { createTransport } from 'nodemailer';
import { isLoopbackUrl } from '../isLoopbackUrl';
import type { MailRail } from './MailRail';

export interface SmtpOptions {
  /** `smtp://` for STARTTLS or `smtps://` for implicit TLS, with any credentials. */
  url: string;
  from: string;
}

const TIMEOUT_MS = 10_000;

export function createSmtpMailRail({ url, from }: SmtpOptions): MailRail {
  const transport = createTransport({
    url,
    requireTLS: !isLoopbackUrl(url),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({
        ...message,
        from: { name: 'Orilla', address: from },
      });
    },
  };
}
