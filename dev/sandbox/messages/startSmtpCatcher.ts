import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../../ports';
import type { Inbox } from './createInbox';

export interface SmtpCatcher {
  url: string;
  stop(): Promise<void>;
}

export async function startSmtpCatcher(inbox: Inbox): Promise<SmtpCatcher> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(mail => {
        for (const { address } of envelope.rcptTo) {
          inbox.addMessage({
            channel: 'mail',
            to: address.toLowerCase(),
            subject: mail.subject ?? '',
            text: mail.text ?? '',
            html: mail.html || null,
          });
        }
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return {
    url: `smtp://${LOOPBACK_HOST}:${port}`,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
