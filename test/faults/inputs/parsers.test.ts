import { normalizeCuit } from '@orilla/contract/accounts/cuit';
import { parseAccount } from '@orilla/contract/accounts/parseAccount';
import { parseAmountInput } from '@orilla/contract/amountInput';
import { ApiError } from '@orilla/contract/errors';
import { normalizePhone } from '@orilla/contract/phone';
import { expect, test } from 'vitest';
import { buildStatement, buildStatusReport } from '../../../dev/bankMessages';
import {
  buildCreditorReference,
  extractCreditorReference,
} from '../../../server/src/deposits/creditorReference';
import { readBankMessage } from '../../../server/src/rails/sepa/iso20022/readBankMessage';
import { toSepaText } from '../../../server/src/rails/sepa/iso20022/toSepaText';
import { parseReference } from '../../../server/src/transactions/reference';
import * as accounts from '../../accountFixtures';
import { createRandom } from '../createRandom';
import { OPTIONS } from '../options';
import { mutateText, mutateXml } from './mutations';

const USDC_CONTRACT = '0xA0b86991c6218b36c1d19D4a2e9Eb0cE3606eB48';

function* generateInputs(samples: string[], mutate = mutateText) {
  const random = createRandom(OPTIONS.seed);
  for (let index = 0; index < 100 * OPTIONS.inputs; index++) {
    const input = mutate(random, random.drawItem(samples));
    yield random.drawBoolean() ? input : mutate(random, input);
  }
}

test('an account that parseAccount accepts parses to itself', () => {
  for (const input of generateInputs([
    ...Object.values(accounts),
    'marta.ejemplo.mp',
    `Hola! CBU: ${accounts.CBU}\nAlias: marta.ejemplo`,
    `BCD\n002\n1\nSCT\n\nMarta Ejemplo\n${accounts.IBAN}\nEUR12.50`,
    `ethereum:${USDC_CONTRACT}@1/transfer?address=${accounts.EVM_ADDRESS}&uint256=2.5e6`,
  ])) {
    const { account } = parseAccount(input);
    expect(account && parseAccount(account.accountRef).account, input).toEqual(
      account,
    );
  }
});

test('parseAmountInput returns only storable amounts', () => {
  for (const input of generateInputs(['1.500,50', '€ 1,500.50', '0.01'])) {
    const { amount = [], candidates = [] } = parseAmountInput(input, 'EUR');
    for (const result of [amount, candidates].flat()) {
      expect(result, input).toMatch(/^\d{1,12}\.\d\d$/);
    }
  }
});

test('a number that normalizePhone accepts normalizes to itself', () => {
  for (const input of generateInputs(['011 15-2345-6789', '+34 612 345 678'])) {
    const phone = normalizePhone(input, 'AR');
    expect(phone && normalizePhone(phone), input).toBe(phone);
  }
});

test('normalizeCuit returns eleven digits or null', () => {
  for (const input of generateInputs([accounts.CUIT, '20-00000001-9'])) {
    expect(String(normalizeCuit(input)), input).toMatch(/^(\d{11}|null)$/);
  }
});

test('extractCreditorReference returns only valid references', () => {
  const sample = `Rent ${buildCreditorReference('23456789ABCD')} January`;
  for (const input of generateInputs([sample])) {
    const reference = extractCreditorReference(input);
    expect(reference && buildCreditorReference(reference.slice(4)), input).toBe(
      reference,
    );
  }
});

test('parseReference returns five bytes or null', () => {
  for (const input of generateInputs(['7K3M-9QXZ'])) {
    expect(parseReference(input)?.length, input).toBeOneOf([5, undefined]);
  }
});

test('toSepaText keeps to the character set and the length', () => {
  for (const input of generateInputs(['Iñaki D’Ejemplo-Güemes & Co.'])) {
    expect(toSepaText(input, 70), input).toMatch(
      /^[A-Za-z\d/\-?:().,'+ ]{0,70}$/,
    );
  }
});

test('readBankMessage rejects only with an ApiError', async () => {
  const payment = { amount: '5', endToEndId: 'E1', debtorName: 'Marta' };
  const samples = [
    buildStatement({
      id: 'S1',
      iban: accounts.IBAN,
      openingBalance: '0',
      closingBalance: '7',
      entries: [
        { amount: '10', bankReference: 'B1', payments: [payment, payment] },
        { amount: '-3', returnCode: 'AC04' },
      ],
    }),
    buildStatusReport({
      originalMessageId: 'M1',
      payments: [{ endToEndId: 'E1', code: 'RJCT', reasonCode: 'AC04' }],
    }),
  ];
  for (const input of generateInputs(samples.map(String), mutateXml)) {
    await readBankMessage(Buffer.from(input)).catch(error =>
      expect(error, input).toBeInstanceOf(ApiError),
    );
  }
});
