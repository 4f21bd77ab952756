import type {
  MailMessage,
  MailRail,
} from '../../server/src/rails/mail/MailRail';
import type { SmsRail } from '../../server/src/rails/sms/SmsRail';

/** Catches mail and texts, oldest first. */
export interface Outbox extends MailRail, SmsRail {
  mails: MailMessage[];
  texts: { to: string; text: string }[];
  /** The latest one-time code sent to an e-mail address or a phone number. */
  getLatestCode(recipient: string): string;
}

export function createOutbox(): Outbox {
  const mails: Outbox['mails'] = [];
  const texts: Outbox['texts'] = [];
  return {
    mails,
    texts,
    async sendMail(message) {
      mails.push(message);
    },
    async sendSms(to, text) {
      texts.push({ to, text });
    },
    getLatestCode(recipient) {
      const code = [...mails, ...texts]
        .filter(message => message.to === recipient)
        .flatMap(message => message.text.match(/\b\d{6}\b/) ?? [])
        .at(-1);
      if (!code) {
        throw new Error(`No code was sent to ${recipient}`);
      }
      return code;
    },
  };
}
