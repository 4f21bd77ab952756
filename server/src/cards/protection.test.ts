import { cardRoutes } from '@orilla/contract/cards';
import { staffCardRoutes } from '@orilla/contract/staff/cards';
import { describe, expect, test } from 'vitest';
import { createCardTestServer } from '../../../test/server/createCardTestServer';
import { createPurchase } from '../../../test/server/createPurchase';
import { CARD_SECRETS } from '../../../test/server/railFixtures';
import { signIn } from '../../../test/server/signIn';
import { withLedger } from '../ledger/withLedger';
import { cancelAllCards } from './cardStatus';

const server = await createCardTestServer();
const WRONG_CONFIRMATION = { confirmation: { pin: '000001' } };

async function fetchStatuses(holder) {
  const { items } = await holder.request(cardRoutes.listCards);
  return items.map(card => card.status);
}

describe('freezing', () => {
  test('a sign-in by mailbox alone freezes the cards and learns nothing', async () => {
    const { holder } = await server.createActiveCard();
    const mailboxSession = await signIn(server, holder.email);

    expect(await mailboxSession.request(cardRoutes.freezeAllCards)).toEqual({});
    expect(await fetchStatuses(holder)).toEqual(['frozen']);
  });

  test('a card can be frozen while the PIN is locked', async () => {
    const { holder, params, body } = await server.createActiveCard();
    await Promise.allSettled(
      Array.from({ length: 5 }, () =>
        holder.request(cardRoutes.revealPin, {
          params,
          body: WRONG_CONFIRMATION,
        }),
      ),
    );
    await expect(
      holder.request(cardRoutes.revealPin, { params, body }),
    ).rejects.toMatchObject({ code: 'pin_locked' });

    expect(
      await holder.request(cardRoutes.freezeCard, { params }),
    ).toMatchObject({ status: 'frozen' });
  });
});

describe('a card frozen by staff', () => {
  async function createBlockedCard() {
    const fixture = await server.createActiveCard();
    const staff = await server.createStaff();
    const staffRequest = {
      params: { id: fixture.holder.profileId, cardId: fixture.card.id },
    };
    await staff.request(staffCardRoutes.blockCard, staffRequest);
    return { ...fixture, staff, staffRequest };
  }

  test.each(['unfreezeCard', 'replaceCard', 'cancelCard'])(
    'refuses %s',
    async name => {
      const { holder, card, params, body } = await createBlockedCard();

      await expect(
        holder.request(cardRoutes[name], {
          params,
          body: { ...body, deliveryAddress: card.deliveryAddress },
        }),
      ).rejects.toMatchObject({ code: 'card_blocked' });
    },
  );

  test('can be unfrozen once staff release it', async () => {
    const { holder, params, body, staff, staffRequest } =
      await createBlockedCard();

    await staff.request(staffCardRoutes.unblockCard, staffRequest);

    expect(
      await holder.request(cardRoutes.unfreezeCard, { params, body }),
    ).toMatchObject({ status: 'active' });
  });

  test('is included in cancelAllCards', async () => {
    const { holder } = await createBlockedCard();

    await withLedger(server.context, [holder.profileId], ledger =>
      cancelAllCards(ledger, holder.profileId),
    );

    expect(await fetchStatuses(holder)).toEqual([]);
  });
});

describe('confirmation', () => {
  test.each([
    'activateCard',
    'unfreezeCard',
    'updateCard',
    'revealDetails',
    'revealPin',
  ])('%s refuses a wrong PIN', async name => {
    const { holder, params } = await server.createActiveCard();

    await expect(
      holder.request(cardRoutes[name], { params, body: WRONG_CONFIRMATION }),
    ).rejects.toMatchObject({ code: 'pin_invalid' });
  });

  test.each([
    { monthlyLimit: '100.01' },
    { monthlyLimit: null },
    { allowsOnline: true },
  ])('is required to loosen the controls to %o', async changes => {
    const { holder, params, body } = await server.createActiveCard();
    await holder.request(cardRoutes.updateCard, {
      params,
      body: { monthlyLimit: '100', allowsOnline: false },
    });

    await expect(
      holder.request(cardRoutes.updateCard, { params, body: changes }),
    ).rejects.toMatchObject({ code: 'forbidden' });
    expect(
      await holder.request(cardRoutes.updateCard, {
        params,
        body: { ...body, ...changes },
      }),
    ).toMatchObject(changes);
  });
});

test.each([
  'freezeCard',
  'cancelCard',
  'updateCard',
  'revealDetails',
  'revealPin',
  'listTransactions',
])("%s does not find another holder's card", async name => {
  const { params, body } = await server.createActiveCard();
  const otherHolder = await server.createHolder();
  const route = cardRoutes[name];

  await expect(
    otherHolder.request(route, { params, body: route.body && body }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

describe('secrets', () => {
  async function dumpDatabase() {
    const { rows } = await server.context.pool.query(
      `select schema_to_xml(name, true, false, '')::text as dump
       from unnest(array['public', 'graphile_worker']::name[]) as name`,
    );
    return rows.map(row => row.dump).join('');
  }

  test('each reveal returns only its own secret', async () => {
    const { holder, params, body } = await server.createActiveCard();
    const { pin, ...details } = CARD_SECRETS;

    expect(
      await holder.request(cardRoutes.revealDetails, { params, body }),
    ).toEqual(details);
    expect(
      await holder.request(cardRoutes.revealPin, { params, body }),
    ).toEqual({ pin });
  });

  test('none reaches a table or the log, even from an event that carries them', async () => {
    const { holder, card, params, body } = await server.createActiveCard();
    await holder.request(cardRoutes.revealDetails, {
      params,
      body,
      idempotencyKey: 'details',
    });
    await holder.request(cardRoutes.revealPin, {
      params,
      body,
      idempotencyKey: 'pin',
    });
    await server.sendEvent(
      createPurchase(card, CARD_SECRETS)('clearing', '10'),
    );

    const storedText = (await dumpDatabase()) + server.logLines.join('');

    const { number, cvv, pin } = CARD_SECRETS;
    expect(storedText).toContain(card.id);
    expect(
      storedText.match(new RegExp(`${number}|[">](${cvv}|${pin})["<]`, 'g')),
    ).toBeNull();
  });
});
