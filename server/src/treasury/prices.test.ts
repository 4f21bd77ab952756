import { approvalRoutes } from '@orilla/contract/staff/approvals';
import { treasuryRoutes as routes } from '@orilla/contract/staff/treasury';
import { afterEach, expect, test } from 'vitest';
import { createMoneyTestServer } from '../../../test/server/createMoneyTestServer';
import { requestQuote } from '../../../test/server/moneyRequests';

const server = await createMoneyTestServer();
const agent = await server.createStaff({ fullName: 'Eva Prueba' });
const approver = await server.createStaff({ fullName: 'Bruno Muestra' });
const holder = await server.createHolder();

// Each test starts at 1500 ARS per euro, with no move in the previous 24 hours.
afterEach(() => server.clock.advance({ days: 2 }));

async function setPrice(unitsPerEuro, staff = agent) {
  const { approvalId } = await staff.request(routes.setPrice, {
    body: { currency: 'ARS', unitsPerEuro },
  });
  return approvalId;
}

function decideApproval(id, decision = 'approved', staff = approver) {
  return staff.request(approvalRoutes.decideApproval, {
    params: { id },
    body: { decision },
  });
}

async function quoteOneEuro() {
  const quote = await requestQuote(holder, {
    from: 'EUR',
    to: 'ARS',
    fromAmount: '1',
  });
  return quote.toAmount;
}

test.each(['1.500,50', '1,500.50', '1500,5', ' 1 500.50 '])(
  '%j sets the price 1500.50',
  async text => {
    await setPrice(text);
    expect(await quoteOneEuro()).toBe('1500.50');
  },
);

test.each([
  ['1.525', 'Write 1.5250 or 1525'],
  ['0', 'above zero'],
  ['-1500', 'above zero'],
  ['1e3', 'above zero'],
  ['1500.1234567', 'at most 6 decimals'],
])('%j is refused with %j', async (text, expectedMessage) => {
  await expect(setPrice(text)).rejects.toThrow(expectedMessage);
});

test.each([
  ['1575', '1575.00'],
  ['1425', '1425.00'],
  ['1575.01', '1500.00'],
  ['1424.99', '1500.00'],
])(
  'one staff member entering %s leaves the price at %s',
  async (text, expectedPrice) => {
    await setPrice(text);
    expect(await quoteOneEuro()).toBe(expectedPrice);
  },
);

test('small moves within 24 hours add up, whoever makes them', async () => {
  await setPrice('1560');
  server.clock.advance({ hours: 23 });
  await setPrice('1600', approver);
  expect(await quoteOneEuro()).toBe('1560.00');
});

test('a move counts from the lowest price of the window', async () => {
  await setPrice('1440');
  await setPrice('1500');
  await setPrice('1560');
  expect(await quoteOneEuro()).toBe('1500.00');
});

test('a move older than 24 hours no longer counts', async () => {
  await setPrice('1560');
  server.clock.advance({ hours: 24 });
  await setPrice('1600');
  expect(await quoteOneEuro()).toBe('1600.00');
});

test('an approval puts the price in force', async () => {
  await decideApproval(await setPrice('1800'));
  expect(await quoteOneEuro()).toBe('1800.00');
});

test('the history names both staff members', async () => {
  await decideApproval(await setPrice('1800'));
  const { items } = await agent.request(routes.listPriceChanges, {
    query: { currency: 'ARS' },
  });
  expect(items[0]).toMatchObject({
    previousUnitsPerEuro: '1500',
    unitsPerEuro: '1800',
    staffName: 'Eva Prueba',
    approverName: 'Bruno Muestra',
  });
});

test('repeating an approved price needs no approval', async () => {
  await decideApproval(await setPrice('1800'));
  expect(await setPrice('1800.00')).toBeNull();
});

test('the requester cannot approve', async () => {
  await expect(
    decideApproval(await setPrice('1800'), 'approved', agent),
  ).rejects.toMatchObject({ code: 'forbidden' });
});

test('a withdrawn request cannot be approved', async () => {
  const id = await setPrice('1800');
  await decideApproval(id, 'rejected', agent);
  await expect(decideApproval(id)).rejects.toThrow('already decided');
});

test('a request expires after 24 hours', async () => {
  const id = await setPrice('1800');
  server.clock.advance({ hours: 24 });
  await expect(decideApproval(id)).rejects.toThrow('expired');
});

test('a request stays pending if the price has moved since', async () => {
  const id = await setPrice('1800');
  await setPrice('1450');
  await expect(decideApproval(id)).rejects.toThrow('moved to 1450');
  const { items } = await agent.request(approvalRoutes.listApprovals, {
    query: {},
  });
  expect(items).toMatchObject([
    {
      status: 'pending',
      summary: 'Move ARS from 1500 to 1800 per euro (+20.00%)',
    },
  ]);
});

test.each([
  [1, 'current'],
  [73, 'expiring'],
  [97, 'stale'],
])('after %i hours a treasury price is %s', async (hours, priceStatus) => {
  server.clock.advance({ hours });
  const { items } = await agent.request(routes.listPositions);
  expect(items[0]).toMatchObject({ currency: 'ARS', priceStatus });
});
