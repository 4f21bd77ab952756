import type { MailRail } from './mail/MailRail';
import type { SmsRail } from './sms/SmsRail';

/** The outside systems. An absent rail has no settings and is reported as unavailable. */
export interface Rails {
  mail: MailRail;
  sms?: SmsRail;
}
