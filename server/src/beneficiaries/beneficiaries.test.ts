import { randomUUID } from 'node:crypto';
import { ERC20_CONTRACTS } from '@orilla/contract/accounts/evm';
import {
  beneficiaryRoutes,
  MAX_BENEFICIARY_COUNT,
} from '@orilla/contract/beneficiaries';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  CBU,
  CCI,
  CUIT,
  EVM_ADDRESS,
  IBAN,
  TRON_ADDRESS,
} from '../../../test/accountFixtures';
import { countOutcomes } from '../../../test/server/countOutcomes';
import { createTestServer } from '../../../test/server/createTestServer';

const server = await createTestServer();
afterAll(server.close);

let holder;
beforeEach(async () => {
  holder = await server.createHolder();
});

function createBeneficiary(fields = {}) {
  return holder.request(beneficiaryRoutes.createBeneficiary, {
    body: {
      name: 'Mamá',
      kind: 'ar_cbu',
      accountRef: CBU,
      currency: 'ARS',
      ...fields,
    },
  });
}

async function listBeneficiaries(query = {}) {
  const page = await holder.request(beneficiaryRoutes.listBeneficiaries, {
    query,
  });
  return page.items;
}

describe('saving', () => {
  it('stores a pasted account in canonical form with its bank', async () => {
    const beneficiary = await createBeneficiary({
      accountRef: `cbu:\u00a0${CBU.slice(0, 8)} \u200b${CBU.slice(8)}\n`,
      taxId: '20-00000001-9',
    });
    expect(beneficiary).toMatchObject({
      accountRef: CBU,
      country: 'AR',
      bankName: 'Banco Galicia',
      taxId: CUIT,
    });
  });

  it('stores the name unchanged', async () => {
    const name = 'Iñaki D’Ejemplo-Güemes';
    await createBeneficiary({ name });
    expect(await listBeneficiaries()).toMatchObject([{ name }]);
  });

  it.each([
    ['iban', IBAN, 'EUR', { country: 'DE', network: null }],
    ['pe_cci', CCI, 'PEN', { country: 'PE', network: null }],
    ['crypto', TRON_ADDRESS, 'USDT', { country: null, network: 'TRC20' }],
    ['crypto', EVM_ADDRESS, 'USDC', { country: null, network: 'ERC20' }],
  ])(
    'derives the country and network of %s %s',
    async (kind, accountRef, currency, expected) => {
      expect(
        await createBeneficiary({ kind, accountRef, currency }),
      ).toMatchObject(expected);
    },
  );

  it.each([
    ['digit_count', { accountRef: CBU.slice(1) }],
    ['unrecognized', { accountRef: 'casa\0sol' }],
    ['kind_mismatch', { accountRef: CCI }],
    ['country_mismatch', { country: 'PE' }],
    [
      'network_mismatch',
      {
        kind: 'crypto',
        accountRef: EVM_ADDRESS,
        currency: 'USDT',
        network: 'TRC20',
      },
    ],
    ['tax_id', { taxId: '20-00000001-8' }],
    [
      'tax_id',
      { kind: 'iban', accountRef: IBAN, currency: 'EUR', taxId: CUIT },
    ],
  ])('reports the problem %s for %j', async (problem, fields) => {
    await expect(createBeneficiary(fields)).rejects.toMatchObject({
      code: 'account_invalid',
      details: { problem },
    });
  });

  it.each([
    ['EUR to a CBU', { currency: 'EUR' }],
    [
      'USDC on Tron',
      { kind: 'crypto', accountRef: TRON_ADDRESS, currency: 'USDC' },
    ],
    [
      'USDC for a USDT payment URI',
      {
        kind: 'crypto',
        accountRef: `ethereum:${ERC20_CONTRACTS.USDT}/transfer?address=${EVM_ADDRESS}`,
        currency: 'USDC',
      },
    ],
  ])('rejects %s', async (_description, fields) => {
    await expect(createBeneficiary(fields)).rejects.toMatchObject({
      code: 'currency_mismatch',
    });
  });

  it('keeps one row when an account is saved concurrently', async () => {
    await Promise.all(Array.from({ length: 20 }, () => createBeneficiary()));
    expect(await listBeneficiaries()).toHaveLength(1);
  });

  it('takes the new name and keeps the tax id when an account is saved again', async () => {
    const { id } = await createBeneficiary({ taxId: CUIT });
    expect(await createBeneficiary({ name: 'Rosa' })).toMatchObject({
      id,
      name: 'Rosa',
      taxId: CUIT,
    });
  });

  it('enforces the limit under concurrent requests', async () => {
    const rows = Array.from(
      { length: MAX_BENEFICIARY_COUNT - 1 },
      (_, index) => ({
        id: randomUUID(),
        profileId: holder.profileId,
        name: 'Saved',
        kind: 'ar_cbu' as const,
        accountRef: `saved.${index}`,
        currency: 'ARS' as const,
        createdAt: server.clock.now(),
      }),
    );
    await server.context.database
      .insertInto('beneficiaries')
      .values(rows)
      .execute();

    const outcomes = await countOutcomes(
      Array.from({ length: 5 }, (_, index) =>
        createBeneficiary({ accountRef: `extra.${index}` }),
      ),
    );

    expect(outcomes).toEqual({ ok: 1, beneficiary_limit_reached: 4 });
  });
});

describe('a nickname', () => {
  async function renameNicknamedBeneficiary(fields) {
    const { id } = await createBeneficiary({ nickname: 'Ma' });
    return holder.request(beneficiaryRoutes.renameBeneficiary, {
      params: { id },
      body: { name: 'Rosa Ejemplo', ...fields },
    });
  }

  it('stays when the account is saved again without one', async () => {
    await createBeneficiary({ nickname: 'Ma' });
    expect(await createBeneficiary()).toMatchObject({ nickname: 'Ma' });
  });

  it.each([
    [{}, 'Ma'],
    [{ nickname: 'Mami' }, 'Mami'],
    [{ nickname: null }, null],
  ])('after a rename with %j is %j', async (fields, expected) => {
    const { nickname } = await renameNicknamedBeneficiary(fields);
    expect(nickname).toBe(expected);
  });
});

describe('listing', () => {
  it('filters by currency', async () => {
    const beneficiary = await createBeneficiary();
    await createBeneficiary({
      kind: 'iban',
      accountRef: IBAN,
      currency: 'EUR',
    });
    expect(await listBeneficiaries({ currency: 'ARS' })).toEqual([beneficiary]);
  });

  it('pages from newest to oldest', async () => {
    const older = await createBeneficiary();
    const newer = await createBeneficiary({ accountRef: 'casa.sol.rio' });

    const page = await holder.request(beneficiaryRoutes.listBeneficiaries, {
      query: { limit: 1 },
    });

    expect(page.items).toEqual([newer]);
    expect(await listBeneficiaries({ cursor: page.nextCursor })).toEqual([
      older,
    ]);
  });
});

describe('updating', () => {
  it('changes the name and never the account', async () => {
    const { id } = await createBeneficiary();
    await holder.request(beneficiaryRoutes.renameBeneficiary, {
      params: { id },
      body: { name: 'Rosa', accountRef: 'casa.sol.rio' },
    });
    expect(await listBeneficiaries()).toMatchObject([
      { name: 'Rosa', accountRef: CBU },
    ]);
  });

  it('hides a removed beneficiary and keeps its row for receipts', async () => {
    const { id } = await createBeneficiary();
    await holder.request(beneficiaryRoutes.deleteBeneficiary, {
      params: { id },
    });

    const rows = await server.context.database
      .selectFrom('beneficiaries')
      .select('accountRef')
      .where('id', '=', id)
      .execute();
    expect(await listBeneficiaries()).toEqual([]);
    expect(rows).toEqual([{ accountRef: CBU }]);
  });

  it('saves a removed account again', async () => {
    const { id } = await createBeneficiary();
    await holder.request(beneficiaryRoutes.deleteBeneficiary, {
      params: { id },
    });
    const beneficiary = await createBeneficiary();
    expect(await listBeneficiaries()).toEqual([beneficiary]);
  });
});

describe('another holder', () => {
  it('does not see the beneficiary in their list', async () => {
    await createBeneficiary();
    holder = await server.createHolder();
    expect(await listBeneficiaries()).toEqual([]);
  });

  it.each([
    ['renameBeneficiary', { name: 'Rosa' }],
    ['deleteBeneficiary', undefined],
    ['checkPayee', undefined],
  ])('gets not_found from %s', async (routeName, body) => {
    const { id } = await createBeneficiary();
    const otherHolder = await server.createHolder();
    await expect(
      otherHolder.request(beneficiaryRoutes[routeName], {
        params: { id },
        body,
      }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});
