import type { Confirmation } from '@orilla/contract/auth';
import { cardRoutes, type Card } from '@orilla/contract/cards';
import type { FastifyInstance } from 'fastify';
import type { HolderSession } from '../auth/Session';
import { requireProfileId } from '../auth/sessionGuards';
import { verifyConfirmation } from '../auth/verifyConfirmation';
import type { ServerContext } from '../context';
import { registerRoute } from '../http/registerRoute';
import { withLedger } from '../ledger/withLedger';
import type { CardRail } from '../rails/cards/CardRail';
import { requireRail } from '../rails/requireRail';
import {
  assertCardStatus,
  getCardRow,
  listCardRows,
  toCard,
} from './cardRecords';
import {
  activateCard,
  cancelCard,
  freezeAllCards,
  freezeCard,
  unfreezeCard,
} from './cardStatus';
import { updateCard } from './updateCard';
import { withLockedCard, type CardOperation } from './withLockedCard';

interface CardRequest {
  session: HolderSession;
  params: { id: string };
}

/** Returns the rail that may now be asked for the card's secrets. */
async function authorizeReveal(
  context: ServerContext,
  {
    session,
    params,
    body,
  }: CardRequest & { body: { confirmation: Confirmation } },
): Promise<CardRail> {
  await verifyConfirmation(context, session, body.confirmation);
  const card = await getCardRow(context.database, session.profileId, params.id);
  assertCardStatus(card, ['active', 'frozen']);
  return requireRail(context.rails.cards, 'cards');
}

export function registerCardRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  function changeCard(
    { session, params }: CardRequest,
    operation: CardOperation,
  ): Promise<Card> {
    return withLockedCard(context, session.profileId, params.id, operation);
  }

  registerRoute(api, cardRoutes.listCards, async ({ session }) => {
    const rows = await listCardRows(context.database, session.profileId);
    const items = await Promise.all(
      rows
        .filter(row => row.status !== 'cancelled')
        .map(row => toCard(context, row)),
    );
    return { items, nextCursor: null };
  });

  registerRoute(api, cardRoutes.freezeAllCards, async ({ session }) => {
    const profileId = requireProfileId(session);
    await withLedger(context, [profileId], ledger =>
      freezeAllCards(ledger, profileId),
    );
    return {};
  });

  registerRoute(api, cardRoutes.freezeCard, input =>
    changeCard(input, freezeCard),
  );

  registerRoute(api, cardRoutes.cancelCard, input =>
    changeCard(input, cancelCard),
  );

  registerRoute(api, cardRoutes.activateCard, async input => {
    await verifyConfirmation(context, input.session, input.body.confirmation);
    return changeCard(input, activateCard);
  });

  registerRoute(api, cardRoutes.unfreezeCard, async input => {
    await verifyConfirmation(context, input.session, input.body.confirmation);
    return changeCard(input, unfreezeCard);
  });

  registerRoute(api, cardRoutes.updateCard, async input => {
    const { confirmation, ...changes } = input.body;
    if (confirmation) {
      await verifyConfirmation(context, input.session, confirmation);
    }
    return changeCard(input, (ledger, card) =>
      updateCard(ledger, card, changes, { isConfirmed: !!confirmation }),
    );
  });

  registerRoute(api, cardRoutes.revealDetails, async input => {
    const rail = await authorizeReveal(context, input);
    return rail.getDetails(input.params.id);
  });

  registerRoute(api, cardRoutes.revealPin, async input => {
    const rail = await authorizeReveal(context, input);
    return rail.getPin(input.params.id);
  });
}
