import { i18n } from '.';

const PREFIXED_AMOUNT_PATTERN =
  /(ARS|S\/)\u00a0(\d+(?:[.,'’\u00a0\u202f]\d+)*)/g;
const MASKED_NUMBER_PATTERN = /····\s(\w+)/g;
const APPROXIMATION_PATTERN = /^≈ (.+)/;

/** Spells out what screen readers mispronounce: `S/ 20`, `ARS 20`, `···· 4253` and `≈`. */
export function getSpokenText(text: string): string {
  return text
    .replace(PREFIXED_AMOUNT_PATTERN, (_match, prefix, number) =>
      i18n.t(prefix === 'ARS' ? 'spokenAmount.ARS' : 'spokenAmount.PEN', {
        number,
      }),
    )
    .replace(MASKED_NUMBER_PATTERN, (_match, suffix: string) =>
      i18n.t('spokenMaskedNumber', { digits: [...suffix].join(' ') }),
    )
    .replace(APPROXIMATION_PATTERN, (_match, amount) =>
      i18n.t('spokenAmount.approximate', { amount }),
    );
}
