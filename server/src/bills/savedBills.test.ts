import { billRoutes, MAX_SAVED_BILLS } from '@orilla/contract/bills';
import { expect, test } from 'vitest';
import { createBillTestServer } from '../../../test/server/createBillTestServer';
import { findBiller } from '../../../test/server/findBiller';

const server = await createBillTestServer();

async function createSavedBill() {
  const holder = await server.createHolder({ balances: { ARS: '10000' } });
  const { id: billerId } = await findBiller(holder, 'Universidad');
  const saveBill = fields =>
    holder.request(billRoutes.saveBill, { body: { billerId, ...fields } });
  const savedBill = await saveBill({
    customerRef: '12-345',
    nickname: 'Facultad',
  });
  return { holder, savedBill, saveBill, params: { id: savedBill.id } };
}

async function listSavedBills(holder) {
  return (await holder.request(billRoutes.listSavedBills)).items;
}

function paySavedBill(holder, { biller, customerRef }) {
  return holder.request(billRoutes.createBillPayment, {
    body: {
      billerId: biller.id,
      customerRef,
      amount: '2500',
      confirmation: { pin: holder.pin },
    },
  });
}

test('saving a bill again keeps the one bill and its nickname', async () => {
  const { holder, savedBill, saveBill } = await createSavedBill();
  await saveBill({ customerRef: '12345' });
  expect(await listSavedBills(holder)).toEqual([savedBill]);
});

test('a payment is named by the nickname', async () => {
  const { holder, savedBill } = await createSavedBill();
  expect((await paySavedBill(holder, savedBill)).counterparty).toBe('Facultad');
});

test('a saved bill has the amount of its last payment', async () => {
  const { holder, savedBill } = await createSavedBill();
  await paySavedBill(holder, savedBill);
  expect(await listSavedBills(holder)).toMatchObject([
    { lastAmount: '2500.00' },
  ]);
});

test('a nickname can be cleared', async () => {
  const { holder, params } = await createSavedBill();
  await holder.request(billRoutes.renameSavedBill, {
    params,
    body: { nickname: null },
  });
  expect(await listSavedBills(holder)).toMatchObject([{ nickname: null }]);
});

test('a removed bill is not listed', async () => {
  const { holder, params } = await createSavedBill();
  await holder.request(billRoutes.deleteSavedBill, { params });
  expect(await listSavedBills(holder)).toEqual([]);
});

test.each([
  ['rename', billRoutes.renameSavedBill, { nickname: 'Mine' }],
  ['remove', billRoutes.deleteSavedBill, undefined],
])('another holder cannot %s a bill', async (_name, route, body) => {
  const { holder, savedBill, params } = await createSavedBill();
  const otherHolder = await server.createHolder();
  await expect(
    otherHolder.request(route, { params, body }),
  ).rejects.toMatchObject({ code: 'not_found' });
  expect(await listSavedBills(holder)).toEqual([savedBill]);
});

test('a bill past the limit is refused', async () => {
  const { saveBill } = await createSavedBill();
  for (let count = 1; count < MAX_SAVED_BILLS; count++) {
    await saveBill({ customerRef: `90000${count}` });
  }
  await expect(saveBill({ customerRef: '77777' })).rejects.toMatchObject({
    code: 'saved_bill_limit_reached',
  });
});
