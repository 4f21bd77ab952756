import type { Card } from '@orilla/contract/cards';
import { staffCardRoutes } from '@orilla/contract/staff/cards';
import type { FastifyInstance } from 'fastify';
import { recordAudit } from '../audit/recordAudit';
import type { ServerContext } from '../context';
import { registerRoute, type HandlerInput } from '../http/registerRoute';
import { listCardRows, toCard } from './cardRecords';
import { setCardBlocked } from './cardStatus';
import { withLockedCard } from './withLockedCard';

export function registerStaffCardRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  function changeBlock(
    { session, params }: HandlerInput<typeof staffCardRoutes.blockCard>,
    isBlocked: boolean,
  ): Promise<Card> {
    return withLockedCard(
      context,
      params.id,
      params.cardId,
      async (ledger, card) => {
        await recordAudit(ledger, session, {
          action: isBlocked ? 'card_frozen' : 'card_released',
          profileId: card.profileId,
          targetId: card.id,
        });
        return setCardBlocked(ledger, card, isBlocked);
      },
    );
  }

  registerRoute(api, staffCardRoutes.listCards, async ({ params }) => {
    const rows = await listCardRows(context.database, params.id);
    const items = await Promise.all(
      rows.toReversed().map(row => toCard(context, row)),
    );
    return { items, nextCursor: null };
  });

  registerRoute(api, staffCardRoutes.blockCard, input =>
    changeBlock(input, true),
  );
  registerRoute(api, staffCardRoutes.unblockCard, input =>
    changeBlock(input, false),
  );
}
