import * as accounts from '../../accountFixtures';

export const MARKUP = '"><script>alert(1)</script>';

/** What a client ordinarily sends. A field draws from those that its schema accepts. */
export const ORDINARY_VALUES = [
  ...Object.values(accounts),
  ...['Marta Ejemplo', 'marta', 'marta@example.com', '+34612345678'],
  ...['ES', 'AR', 'EUR', '5411', '123456', '10', '25.50', '4500'],
  ...['1990-05-17', '2027-01', '2027-01-04', '2031-01-31T12:00:00Z'],
  ...['Europe/Madrid', 'America/Lima'],
  ...[1, 15, true, false],
];

export const EDGE_TIMESTAMPS = [
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59.999999999Z',
];

export const EDGE_STRINGS = [
  ...['', ' ', '\0', 'a\0b', '\r\nX-Injected: 1', '\ud800', '\u200b', '\u0301'],
  ...['\u202e', '\uffff', '😀', 'İß', '\ufdfa'.repeat(30), '１２', '٣'],
  ...['%', '_', '\\', "'", '%00', '%zz', '../..', ':*&|!(', '=1+1', MARKUP],
  ...['__proto__', 'constructor', 'null', 'NaN', 'Infinity'],
  ...['0', '-1', '+1', '1e3', '1e999999', '0x10', '.5', '5.', '1,5', '007'],
  ...['0.01', '0.001', '0.000001', '0.00000001', '1.123456789'],
  ...['999999999999', '999999999999.99', '1000000000000', '9'.repeat(400)],
  ...['0000-01', '0001-01', '9999-12', '2027-13'],
  ...['0000-01-01', '0001-01-01', '9999-12-31', '2027-02-30'],
  ...EDGE_TIMESTAMPS,
  ...['00000000-0000-0000-0000-000000000000', 'Etc/GMT-14', '+23:59'],
  ...[40, 64, 100, 128, 140, 500, 2000, 60_000].map(size => 'a'.repeat(size)),
];

export const EDGE_VALUES = [
  ...EDGE_STRINGS,
  ...[0, -1, 0.5, 31, 90, -180, 2 ** 31, 2 ** 53 - 1, 1e308, 5e-324],
  ...[null, undefined, [], {}, [null], ['a', 'b'], { length: 1e9 }],
  JSON.parse(`${'['.repeat(1000)}${']'.repeat(1000)}`),
];

/** Bodies that no schema describes, each with its content type. */
export const MALFORMED_BODIES = [
  ['application/json', '{"a":'],
  ['application/json', 'null'],
  ['application/json', '{"__proto__":{"role":"admin"}}'],
  ['application/json', '['.repeat(30_000) + ']'.repeat(30_000)],
  ['application/json', JSON.stringify('a'.repeat(100_000))],
  ['application/json; charset=utf-16', '\ufeff{}'],
  ['application/x-www-form-urlencoded', 'a=%zz&a[]=%00'],
  ['multipart/form-data', '--'],
  ['multipart/form-data; boundary=a', '--a\r\n\r\n'],
  ['text/plain', 'a'],
  [';', 'a'],
];
