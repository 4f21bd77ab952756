// Node and Chromium have these. The app can't rely on them in Hermes.
const NODE_ONLY_APIS: [owner: object, names: string[]][] = [
  [globalThis, ['structuredClone', 'TextDecoder']],
  [
    Intl,
    [
      'DisplayNames',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
    ],
  ],
  [Intl.NumberFormat.prototype, ['formatToParts']],
];

for (const [owner, names] of NODE_ONLY_APIS) {
  names.forEach(name => Reflect.deleteProperty(owner, name));
}
