import { afterAll } from 'vitest';
import { createInbox } from '../../../../dev/sandbox/messages/createInbox';
import { startSmtpCatcher } from '../../../../dev/sandbox/messages/startSmtpCatcher';
import { createOutbox } from '../../../../test/server/createOutbox';
import { describeMailRail } from '../../../../test/server/describeMailRail';
import { systemClock } from '../../clock';
import { createSmtpMailRail } from './createSmtpMailRail';

const inbox = createInbox(systemClock);
const { url, stop } = await startSmtpCatcher(inbox);
afterAll(stop);
describeMailRail('The SMTP adapter', {
  rail: createSmtpMailRail({ url, from: 'hello@orilla.example' }),
  listMails: inbox.listMessages,
});

const outbox = createOutbox();
describeMailRail('The test outbox', {
  rail: outbox,
  listMails: to => outbox.mails.filter(mail => mail.to === to),
});
