import { expect, test } from 'vitest';
import type { Locale } from '../common';
import { getNoticeDefinition, NOTICE_KINDS } from './registry';

const FORMATTER = {
  formatAmount: String,
  formatDateTime: String,
  formatRateValue: String,
};
const AGENT_MESSAGE = { en: 'Back soon', es: 'Volvemos pronto' };
const STRUCTURED_PARAMS = {
  card_payment_declined: { reason: 'card_frozen' },
  maintenance_started: { message: AGENT_MESSAGE },
  wallet_frozen: { message: AGENT_MESSAGE },
  plan_started: { omittedNames: ['{omittedName}'] },
  plan_stopped: { reason: 'wallet_frozen' },
};

/** Renders a notice with `{name}` as the value of each plain param. */
function renderNotice(kind: string, locale: Locale) {
  const params = new Proxy(STRUCTURED_PARAMS[kind] ?? {}, {
    get: (target, name: string) => target[name] ?? `{${name}}`,
  });
  return getNoticeDefinition(kind).text[locale](params, FORMATTER);
}

function getPlaceholders(kind: string, locale: Locale) {
  const { title, body } = renderNotice(kind, locale);
  return new Set(`${title} ${body}`.match(/{\w+}/g));
}

test.each(NOTICE_KINDS)('%s is translated', kind => {
  const english = renderNotice(kind, 'en');
  const spanish = renderNotice(kind, 'es');
  expect(spanish.title).not.toBe(english.title);
  expect(spanish.body).not.toBe(english.body);
});

test.each(NOTICE_KINDS)('%s shows the same params in both languages', kind => {
  expect(getPlaceholders(kind, 'es')).toEqual(getPlaceholders(kind, 'en'));
});
