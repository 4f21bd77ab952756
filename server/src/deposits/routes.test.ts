import { depositRoutes } from '@orilla/contract/deposits';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { createTestServer } from '../../../test/server/createTestServer';
import { findProfileIdByRemittance } from './depositReferences';

const collectionAccount = {
  holderName: 'Orilla',
  iban: 'LT00',
  bic: 'TESTLT20',
};
const localDeposits = {
  openAccount: vi.fn(async ({ holderId, holderName, currency }) => ({
    accountRef: `${currency}-${holderId}`,
    alias: null,
    bankName: 'Test Bank',
    holderName,
  })),
  createCheckout: vi.fn(async ({ id }) => ({
    url: `https://partner.example/${id}`,
  })),
};
const depositAddresses = {
  TRC20: { deriveAddress: index => `T${index}` },
  ERC20: { deriveAddress: index => `0x${index}` },
};
const server = await createTestServer({
  rails: { collectionAccount, localDeposits, depositAddresses },
});
afterAll(server.close);

function getInstructions(holder, currency, network?) {
  return holder.request(depositRoutes.getDepositInstructions, {
    query: { currency, network },
  });
}

function createCheckout(holder, amount, idempotencyKey?) {
  return holder.request(depositRoutes.createCheckout, {
    body: { currency: 'ARS', amount },
    idempotencyKey,
  });
}

describe('deposit instructions', () => {
  test('give the collection account for euros', async () => {
    const holder = await server.createHolder();
    expect(await getInstructions(holder, 'EUR')).toMatchObject({
      kind: 'iban',
      ...collectionAccount,
    });
  });

  test('give a euro reference that identifies the holder', async () => {
    const holder = await server.createHolder();
    const { reference } = await getInstructions(holder, 'EUR');
    expect(
      await findProfileIdByRemittance(
        server.context.database,
        `Ref ${reference}`,
      ),
    ).toBe(holder.profileId);
  });

  test.each([
    ['ARS', 'ar_cbu'],
    ['PEN', 'pe_cci'],
  ])("give a %s account in the holder's name", async (currency, kind) => {
    const holder = await server.createHolder({ fullName: 'Iñaki D’Ejemplo' });
    expect(await getInstructions(holder, currency)).toMatchObject({
      kind,
      holderName: 'Iñaki D’Ejemplo',
      accountRef: `${currency}-${holder.profileId}`,
    });
  });

  test('give an opened local account without asking the partner again', async () => {
    const holder = await server.createHolder();
    await getInstructions(holder, 'ARS');
    localDeposits.openAccount.mockClear();
    await getInstructions(holder, 'ARS');
    expect(localDeposits.openAccount).not.toHaveBeenCalled();
  });

  test('give one ERC20 address for both coins', async () => {
    const holder = await server.createHolder();
    expect(await getInstructions(holder, 'USDT', 'ERC20')).toEqual(
      await getInstructions(holder, 'USDC'),
    );
  });

  test('refuse USDC on Tron', async () => {
    const holder = await server.createHolder();
    await expect(
      getInstructions(holder, 'USDC', 'TRC20'),
    ).rejects.toMatchObject({
      code: 'currency_mismatch',
    });
  });

  test.each(['EUR', 'ARS', 'USDT'])(
    'are the same for simultaneous first %s requests',
    async currency => {
      const holder = await server.createHolder();
      const responses = await Promise.all(
        Array.from({ length: 20 }, () => getInstructions(holder, currency)),
      );
      expect(responses).toEqual(Array(20).fill(responses[0]));
    },
  );

  test.each(['EUR', 'ARS', 'USDT'])(
    'differ between holders for %s',
    async currency => {
      const first = await getInstructions(
        await server.createHolder(),
        currency,
      );
      const second = await getInstructions(
        await server.createHolder(),
        currency,
      );
      expect(second).not.toEqual(first);
    },
  );

  test('never reuse the address of a deleted row', async () => {
    const first = await getInstructions(await server.createHolder(), 'USDT');
    await server.context.database
      .deleteFrom('depositAddresses')
      .where('address', '=', first.address)
      .execute();
    const second = await getInstructions(await server.createHolder(), 'USDT');
    expect(second.address).not.toBe(first.address);
  });
});

describe('a checkout', () => {
  test("pays into the holder's local account", async () => {
    const holder = await server.createHolder();
    await createCheckout(holder, '4500');
    expect(localDeposits.createCheckout.mock.lastCall?.[0]).toMatchObject({
      accountRef: `ARS-${holder.profileId}`,
      amount: '4500.00',
    });
  });

  test('is the same for a repeated key', async () => {
    const holder = await server.createHolder();
    const [first, second] = await Promise.all([
      createCheckout(holder, '4500', 'key'),
      createCheckout(holder, '4500', 'key'),
    ]);
    expect(second).toEqual(first);
  });

  test('is not shared with another holder who uses the same key', async () => {
    const first = await createCheckout(await server.createHolder(), '1', 'key');
    const second = await createCheckout(
      await server.createHolder(),
      '1',
      'key',
    );
    expect(second.url).not.toBe(first.url);
  });

  test('refuses a repeated key with another amount', async () => {
    const holder = await server.createHolder();
    await createCheckout(holder, '4500', 'key');
    await expect(createCheckout(holder, '4501', 'key')).rejects.toMatchObject({
      code: 'idempotency_key_reused',
    });
  });

  test('refuses a fraction of a centavo', async () => {
    const holder = await server.createHolder();
    await expect(createCheckout(holder, '1.005')).rejects.toMatchObject({
      code: 'amount_precision',
    });
  });
});

describe('without rails', async () => {
  const bareServer = await createTestServer();
  const holder = await bareServer.createHolder();
  afterAll(bareServer.close);

  test.each(['EUR', 'ARS', 'PEN', 'USDT', 'USDC'])(
    '%s instructions are unavailable',
    async currency => {
      await expect(getInstructions(holder, currency)).rejects.toMatchObject({
        code: 'rail_unavailable',
      });
    },
  );

  test('a checkout is unavailable', async () => {
    await expect(createCheckout(holder, '4500')).rejects.toMatchObject({
      code: 'rail_unavailable',
    });
  });
});
