import { expect, test } from 'vitest';
import { renderCodeMail } from '../../auth/codeMessages';
import { renderErasureMail } from '../../deletion/erasureMail';

const EMAIL = 'ana@example.com';

function findUntranslatedLines(render) {
  const englishLines = render('en').text.split(/\n+/);
  return englishLines.filter(line => render('es').text.includes(line));
}

test.each([
  'sign_in',
  'change_contact',
  'reset_pin',
  'recover_account',
] as const)('every line of the %s mail is translated', purpose => {
  expect(
    findUntranslatedLines(locale =>
      renderCodeMail({ purpose, locale, recipient: EMAIL, code: '123456' }),
    ),
  ).toEqual([]);
});

test('every line of the erasure mail is translated', () => {
  expect(
    findUntranslatedLines(locale =>
      renderErasureMail({ email: EMAIL, locale }, true),
    ),
  ).toEqual([]);
});
