import { cardSchema } from '../cards';
import { createPageSchema, idParamsSchema, idSchema } from '../common';
import { defineRoute } from '../route';

const cardParamsSchema = idParamsSchema.extend({ cardId: idSchema });

export const staffCardRoutes = {
  listCards: defineRoute({
    method: 'GET',
    path: '/staff/holders/:id/cards',
    summary: "List a holder's cards, cancelled ones included, newest first",
    access: 'staff',
    params: idParamsSchema,
    response: createPageSchema(cardSchema),
  }),
  blockCard: defineRoute({
    method: 'POST',
    path: '/staff/holders/:id/cards/:cardId/block',
    summary: 'Freeze a card so that its holder cannot unfreeze it',
    access: 'staff',
    params: cardParamsSchema,
    response: cardSchema,
  }),
  unblockCard: defineRoute({
    method: 'POST',
    path: '/staff/holders/:id/cards/:cardId/unblock',
    summary: 'Let the holder unfreeze a blocked card',
    access: 'staff',
    params: cardParamsSchema,
    response: cardSchema,
  }),
};
