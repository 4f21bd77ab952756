import { describe, expect, test } from 'vitest';
import type { MailRail } from '../../server/src/rails/mail/MailRail';

export interface MailRailHarness {
  rail: MailRail;
  /** The messages that have reached the address `to`. */
  listMails(to: string): object[];
}

/** The contract of `MailRail`, which every adapter and stand-in must meet. */
export function describeMailRail(
  name: string,
  { rail, listMails }: MailRailHarness,
): void {
  describe(`${name} as a mail rail`, () => {
    test.each([
      ['accents', 'accents@example.com', '¡Tu código, Iñaki!'],
      ['a leading dot', 'dot@example.com', '.012345'],
    ])('delivers %s unchanged, once', async (_name, to, content) => {
      await rail.sendMail({
        to,
        subject: content,
        text: content,
        html: `<p>${content}</p>`,
      });
      expect(listMails(to)).toMatchObject([
        {
          subject: content,
          text: expect.stringContaining(content),
          html: expect.stringContaining(content),
        },
      ]);
    });
  });
}
