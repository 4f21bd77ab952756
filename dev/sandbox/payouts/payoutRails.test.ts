import { afterAll } from 'vitest';
import { CBU, IBAN } from '../../../test/accountFixtures';
import { createTestDatabase } from '../../../test/server/createTestDatabase';
import { describePayoutRail } from '../../../test/server/describePayoutRail';
import { startStack } from '../../startStack';
import { settlePayout } from './settlePayout';

const database = await createTestDatabase();
const { context, stop } = await startStack({
  environment: {
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '10',
    LOG_LEVEL: 'silent',
  },
});
afterAll(async () => {
  await stop();
  await database.drop();
});

function createHarness(railName, currency, account) {
  return {
    rail: context.rails.payouts[railName],
    payout: {
      currency,
      amount: '20.00',
      payee: { ...account, name: 'Marta Ejemplo', taxId: null },
    },
    settle: ({ id }, status) => settlePayout(context, { id, status }),
    async countOrders({ id }) {
      const orders = await context.database
        .selectFrom('sandbox.payouts')
        .select('id')
        .where('id', '=', id)
        .execute();
      return orders.length;
    },
  };
}

describePayoutRail(
  'The sandbox stand-in',
  createHarness('SEPA', 'EUR', { kind: 'iban', accountRef: IBAN }),
);
describePayoutRail(
  'The partner adapter',
  createHarness('AR', 'ARS', { kind: 'ar_cbu', accountRef: CBU }),
);
