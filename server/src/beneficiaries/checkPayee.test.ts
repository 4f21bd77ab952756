import { beneficiaryRoutes } from '@orilla/contract/beneficiaries';
import { afterAll, beforeEach, expect, it, vi } from 'vitest';
import { CBU, CUIT, TRON_ADDRESS } from '../../../test/accountFixtures';
import { countOutcomes } from '../../../test/server/countOutcomes';
import { createTestServer } from '../../../test/server/createTestServer';
import { PAYEE_CHECKS_PER_HOUR } from './checkPayee';

const checkPayeeName = vi.fn();
const server = await createTestServer({
  rails: { payeeNames: { checkPayeeName } },
});
afterAll(server.close);

beforeEach(() => {
  checkPayeeName.mockReset().mockResolvedValue({
    result: 'close_match',
    holderName: 'Rosa Ejemplo',
    bankName: null,
  });
});

async function createPayeeChecker(fields = {}) {
  const holder = await server.createHolder();
  const { id } = await holder.request(beneficiaryRoutes.createBeneficiary, {
    body: {
      name: 'Rosa',
      kind: 'ar_cbu',
      accountRef: CBU,
      currency: 'ARS',
      ...fields,
    },
  });
  return () => holder.request(beneficiaryRoutes.checkPayee, { params: { id } });
}

it('sends the saved details to the rail, without the nickname', async () => {
  const requestCheck = await createPayeeChecker({
    taxId: CUIT,
    nickname: 'Mamá',
  });
  await requestCheck();
  expect(checkPayeeName).toHaveBeenCalledWith({
    kind: 'ar_cbu',
    accountRef: CBU,
    name: 'Rosa',
    taxId: CUIT,
  });
});

it("adds the saved bank name to the rail's result", async () => {
  const requestCheck = await createPayeeChecker();
  expect(await requestCheck()).toEqual({
    result: 'close_match',
    holderName: 'Rosa Ejemplo',
    bankName: 'Banco Galicia',
  });
});

it('reports unavailable if the rail fails', async () => {
  checkPayeeName.mockRejectedValue(new Error('Timeout'));
  const requestCheck = await createPayeeChecker();
  expect(await requestCheck()).toMatchObject({ result: 'unavailable' });
});

it('reports unavailable for a stablecoin address', async () => {
  const requestCheck = await createPayeeChecker({
    kind: 'crypto',
    accountRef: TRON_ADDRESS,
    currency: 'USDT',
  });
  expect(await requestCheck()).toMatchObject({ result: 'unavailable' });
});

it('limits the checks of one holder', async () => {
  const requestCheck = await createPayeeChecker();
  const outcomes = await countOutcomes(
    Array.from({ length: PAYEE_CHECKS_PER_HOUR + 1 }, requestCheck),
  );
  expect(outcomes).toEqual({ ok: PAYEE_CHECKS_PER_HOUR, rate_limited: 1 });
});
