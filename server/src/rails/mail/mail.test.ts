import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailRail } from './createSmtpMailRail';
import { renderMail } from './renderMail';

const CONTENT = {
  to: 'ana@example.com',
  locale: 'es',
  subject: 'Tu código',
  code: '012345',
  paragraphs: ['Hola, Iñaki'],
};

test('a message arrives over SMTP with its accents', async () => {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      messages.push(await simpleParser(stream));
      callback();
    },
  });
  await new Promise(resolve => smtpServer.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => smtpServer.close());

  const url = `smtp://127.0.0.1:${smtpServer.server.address().port}`;
  await createSmtpMailRail({ url, from: 'hello@orilla.example' }).sendMail(
    renderMail(CONTENT),
  );

  expect(messages).toMatchObject([
    {
      from: { value: [{ name: 'Orilla', address: 'hello@orilla.example' }] },
      subject: 'Tu código',
      text: expect.stringContaining('Tu código: 012345\n\nHola, Iñaki'),
      html: expect.stringContaining('012345'),
    },
  ]);
});

test('the layout escapes markup in its content', () => {
  const { html } = renderMail({
    ...CONTENT,
    subject: '<script>',
    paragraphs: ['<img src=x>'],
  });
  expect(html).toContain('&lt;img src=x&gt;');
  expect(html).not.toMatch(/<script|<img/);
});
