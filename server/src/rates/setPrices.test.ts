import { expect, test } from 'vitest';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import { TEST_PRICES } from '../../../test/server/railFixtures';
import { getLastKnownPrices } from './getPrices';
import { setPrices } from './setPrices';

const { context, clock } = await createMoneyTestServer();

test.each(['0', '-1', 'NaN', '1,5'])(
  'refuses the price %s and changes no other',
  async ARS => {
    await expect(setPrices(context, { PEN: '5', ARS })).rejects.toThrow();
    expect(await getLastKnownPrices(context.database)).toEqual({
      EUR: '1',
      ...TEST_PRICES,
    });
  },
);

test('keeps a replaced price in the history', async () => {
  clock.advance({ hours: 1 });

  await setPrices(context, { ARS: '1600' });

  const history = await context.database
    .selectFrom('priceHistory')
    .select('unitsPerEuro')
    .where('currency', '=', 'ARS')
    .orderBy('recordedAt')
    .execute();
  expect(history.map(row => row.unitsPerEuro)).toEqual(['1500', '1600']);
});
