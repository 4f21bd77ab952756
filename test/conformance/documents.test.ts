import { execFileSync } from 'node:child_process';
import { balanceLetterRoutes } from '@orilla/contract/balanceLetters';
import type { StatementQuery } from '@orilla/contract/statements';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createMoneyTestServer } from '../server/createMoneyTestServer';
import type { TestHolder } from '../server/createTestHolder';
import { seedDeposits } from '../server/seedDeposits';
import {
  buildStatementUrl,
  downloadFile,
  receiveDeposit,
} from '../server/statementRequests';

// Reads the server's PDFs with Poppler.

const server = await createMoneyTestServer();

async function fetchStatementText(
  holder: TestHolder,
  query?: Partial<StatementQuery>,
) {
  const { rawPayload } = await downloadFile(
    server,
    holder,
    buildStatementUrl('pdf', query),
  );
  return execFileSync('pdftotext', ['-layout', '-', '-'], {
    input: rawPayload,
    encoding: 'utf8',
  });
}

async function scanQrCode(pdf: Buffer) {
  const image = execFileSync('pdftoppm', ['-png', '-singlefile', '-'], {
    input: pdf,
  });
  const { data, info } = await sharp(image)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

test('a statement of several pages has every line and the closing balance', async () => {
  const holder = await server.createHolder();
  await seedDeposits(server.context, holder.profileId, 100);

  const text = await fetchStatementText(holder, { locale: 'es' });

  expect(text.match(/Estudio Muñoz/g)).toHaveLength(100);
  expect(text).toMatch(/Estudio Muñoz 100 +\+1,00 +50,50/);
  expect(text).toMatch(/€50,50\s+Saldo inicial.*Saldo final/);
});

test('a statement longer than the page buffer numbers every page', async () => {
  const holder = await server.createHolder();
  await seedDeposits(server.context, holder.profileId, 500);

  const text = await fetchStatementText(holder, { locale: 'en' });

  const pageCount = text.split('\f').length - 1;
  expect(pageCount).toBeGreaterThan(20);
  expect(text.match(/Page \d+/g)).toEqual(
    Array.from({ length: pageCount }, (_, index) => `Page ${index + 1}`),
  );
  expect(text).toContain(`Page ${pageCount} of ${pageCount}`);
});

test('formulas and markup in a name stay text', async () => {
  const counterparty = '=1+1 <b>(Ana)</b> \\';
  const holder = await server.createHolder();
  await receiveDeposit(server, holder, { amount: '1', counterparty });

  expect(await fetchStatementText(holder)).toContain(counterparty);
});

test.each([
  '王小明',
  '山﨑さくら',
  '김민준',
  'محمد مثال',
  'דוד כהן',
  'Иван Петров',
])('the name %s is printed', async fullName => {
  const holder = await server.createHolder({ fullName });
  await receiveDeposit(server, holder, { amount: '1', counterparty: fullName });

  const text = await fetchStatementText(holder);

  // As the holder, as the counterparty and in the footer.
  expect(text.match(new RegExp(fullName, 'g'))).toHaveLength(3);
});

test('a character that no font has is printed as its code point', async () => {
  const holder = await server.createHolder({ fullName: 'Ana அ' });

  expect(await fetchStatementText(holder)).toContain('Ana [U+0B85]');
});

test("a letter's QR code holds the address of its page", async () => {
  const holder = await server.createHolder({ kycStatus: 'approved' });
  const { id, url } = await holder.request(balanceLetterRoutes.createLetter, {
    body: { locale: 'es', timeZone: 'America/Lima' },
  });

  const { rawPayload } = await downloadFile(
    server,
    holder,
    `/balance-letters/${id}/pdf`,
  );

  expect(await scanQrCode(rawPayload)).toBe(url);
});
