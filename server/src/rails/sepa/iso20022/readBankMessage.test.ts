import { expect, test } from 'vitest';
import { buildStatement } from '../../../../../dev/bankMessages';
import { IBAN } from '../../../../../test/accountFixtures';
import { readBankMessage } from './readBankMessage';

const XML = buildStatement({
  id: 'STATEMENT',
  iban: IBAN,
  entries: [
    {
      amount: '999999999999.99',
      bankReference: '007',
      debtorName: 'Iñaki & Hijos',
    },
  ],
}).toString();

function readText(text) {
  return readBankMessage(Buffer.from(text));
}

test('keeps every digit of amounts and references', async () => {
  const { statements } = await readText(XML);
  expect(statements[0].entries).toMatchObject([
    {
      amount: '999999999999.99',
      bankReference: '007',
      details: [{ debtor: { name: 'Iñaki & Hijos' } }],
    },
  ]);
});

test.each([
  ['a byte order mark', `\ufeff${XML}`],
  ['CRLF line ends', XML.replaceAll('\n', '\r\n')],
  ['no namespace', XML.replace(/ xmlns="[^"]+"/, '')],
  [
    'a namespace prefix',
    XML.replace(/<(\/?)(?=\w)/g, '<$1ns2:').replace('xmlns', 'xmlns:ns2'),
  ],
  ['character references', XML.replace('ñ', '&#241;')],
  ['a CDATA section', XML.replace('&amp;', '<![CDATA[&]]>')],
  ['trailing zeros', XML.replaceAll('.99<', '.99000<')],
])('gives the same result with %s', async (_name, text) => {
  expect(await readText(text)).toEqual(await readText(XML));
});

test.each([
  [
    'an entity declaration',
    XML.replace(
      '<Document',
      '<!DOCTYPE Document [<!ENTITY a "aaaa">]><Document',
    ),
    'DOCTYPE',
  ],
  ['an undeclared entity', XML.replace('&amp;', '&name;'), 'undefined entity'],
  ['a missing end', XML.slice(0, -12), 'not well-formed'],
  ['deep nesting', '<a>'.repeat(100_000), 'nested more than'],
  [
    'a very long text',
    XML.replace('Hijos', 'x'.repeat(20_000)),
    'more than 10000 characters',
  ],
  [
    'another message type',
    XML.replace(/BkToCstmrStmt/g, 'BkToCstmrAcctRpt'),
    'exactly one camt.053',
  ],
  [
    'a decimal comma',
    XML.replace('999999999999.99', '1.500,50'),
    /Line \d+: <Amt> is "1.500,50"/,
  ],
  [
    'a negative amount',
    XML.replace('999999999999.99', '-1'),
    'unsigned number',
  ],
  ['an unknown direction', XML.replace('CRDT', 'CREDIT'), 'CRDT or DBIT'],
  [
    'a local date format',
    XML.replace('<Dt>2027-01-04', '<Dt>04/01/2027'),
    'YYYY-MM-DD',
  ],
  [
    'a summary that differs from the entries',
    XML.replace(
      '<Ntry>',
      '<TxsSummry><TtlNtries><NbOfNtries>2</NbOfNtries></TtlNtries></TxsSummry><Ntry>',
    ),
    'add up to 1',
  ],
  ['an empty file', '', 'The file is empty'],
  ['Latin-1 bytes', Buffer.from(XML, 'latin1'), 'not UTF-8'],
])('refuses %s', async (_name, text, expectedMessage) => {
  await expect(readText(text)).rejects.toThrow(expectedMessage);
});
