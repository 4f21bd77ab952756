import { staffTicketRoutes } from '@orilla/contract/staff/tickets';
import { ticketRoutes } from '@orilla/contract/tickets';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { registerRoute } from '../http/registerRoute';
import { getHolderScope } from './getHolderScope';
import { createTicket, sendHolderMessage } from './holderActions';
import { listTickets } from './listTickets';
import { answerTicket, closeTicket } from './staffActions';
import { getTicket } from './ticketRecords';

export function registerHolderRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  const { database } = context;

  registerRoute(api, ticketRoutes.listTickets, async ({ session, query }) => {
    const scope = await getHolderScope(database, session);
    return listTickets(database, { ...query, ...scope });
  });

  registerRoute(api, ticketRoutes.createTicket, async ({ session, body }) => {
    const scope = await getHolderScope(database, session);
    return getTicket(database, scope, await createTicket(context, scope, body));
  });

  registerRoute(api, ticketRoutes.getTicket, async ({ session, params }) => {
    const scope = await getHolderScope(database, session);
    return getTicket(database, scope, params.id);
  });

  registerRoute(
    api,
    ticketRoutes.sendMessage,
    async ({ session, params, body }) => {
      const scope = await getHolderScope(database, session);
      await sendHolderMessage(context, scope, params.id, body);
      return getTicket(database, scope, params.id);
    },
  );
}

export function registerStaffRoutes(
  api: FastifyInstance,
  context: ServerContext,
): void {
  const { database } = context;

  registerRoute(api, staffTicketRoutes.listTickets, ({ query }) =>
    listTickets(database, query),
  );

  registerRoute(api, staffTicketRoutes.getTicket, ({ params }) =>
    getTicket(database, {}, params.id),
  );

  registerRoute(
    api,
    staffTicketRoutes.answerTicket,
    async ({ session, params, body }) => {
      await answerTicket(context, session.staffId, params.id, body);
      return {};
    },
  );

  registerRoute(
    api,
    staffTicketRoutes.closeTicket,
    async ({ session, params, body }) => {
      await closeTicket(
        context,
        session.staffId,
        params.id,
        body.readMessageCount,
      );
      return {};
    },
  );
}
