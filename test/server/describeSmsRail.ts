import { describe, expect, test } from 'vitest';
import type { SmsRail } from '../../server/src/rails/sms/SmsRail';

export interface SmsRailHarness {
  rail: SmsRail;
  /** The texts that have reached the number `to`. */
  listTexts(to: string): string[];
}

/** The contract of `SmsRail`, which every adapter and stand-in must meet. */
export function describeSmsRail(
  name: string,
  { rail, listTexts }: SmsRailHarness,
): void {
  describe(`${name} as an SMS rail`, () => {
    test.each([
      ['plain text', '+34612345678', '012345 is your Orilla code.'],
      [
        'accents',
        '+5491123456789',
        'Tu código es 012345. ¡No lo compartas, Iñaki!',
      ],
      ['URL syntax', '+51912345678', 'a+b &to=1 100% #2'],
    ])('delivers %s unchanged, once', async (_name, to, text) => {
      await rail.sendSms(to, text);
      await expect
        .poll(() => listTexts(to), { timeout: 30_000 })
        .toEqual([text]);
    });
  });
}
