/** Characters that have a conventional SEPA spelling but no Unicode decomposition. */
const REPLACEMENTS: Record<string, string> = {
  '&': '+',
  '‘': "'",
  '’': "'",
  '–': '-',
  '—': '-',
  ß: 'ss',
  Æ: 'AE',
  æ: 'ae',
  Œ: 'OE',
  œ: 'oe',
  Ø: 'O',
  ø: 'o',
  Ł: 'L',
  ł: 'l',
  Đ: 'D',
  đ: 'd',
  Ð: 'D',
  ð: 'd',
  Þ: 'Th',
  þ: 'th',
  Ħ: 'H',
  ħ: 'h',
  ı: 'i',
};

/** Converts `text` to the SEPA character set. A character without a Latin form becomes a full stop. */
export function toSepaText(text: string, maxLength: number): string {
  return text
    .normalize('NFKD')
    .replace(/(?<=\p{L})\p{M}+/gu, '')
    .replace(
      /[^A-Za-z\d/\-?:().,'+ ]/gu,
      character => REPLACEMENTS[character] ?? '.',
    )
    .trim()
    .slice(0, maxLength);
}
