import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { DOCUMENT_TEXT } from '../documents/documentText';
import { compilePage } from '../publicPages/compilePage';
import { getPageLocale } from '../publicPages/getPageLocale';
import { formatLetter } from './formatLetter';
import { findLetterByToken, LETTER_PAGE_PATH } from './letterRecords';
import { LETTER_TEXT } from './letterText';

const sendConfirmedPage = compilePage(`
  <h1><%= it.title %></h1>
  <p class="notice success"><%= it.message %></p>
  <% for (const fields of it.cards) { %>
    <dl class="card field">
      <% for (const [label, value] of fields) { %>
        <div>
          <dt class="muted caption"><%= label %></dt>
          <dd><strong><%= value %></strong></dd>
        </div>
      <% } %>
    </dl>
  <% } %>
  <p class="muted caption"><%= it.note %></p>`);

const sendMissingPage = compilePage(`
  <h1><%= it.title %></h1>
  <p class="notice warning"><%= it.message %></p>`);

export function registerLetterPage(
  api: FastifyInstance,
  context: ServerContext,
): void {
  api.get<{ Params: { token: string } }>(
    `${LETTER_PAGE_PATH}/:token`,
    { schema: { hide: true } },
    async (request, reply) => {
      const locale = getPageLocale(request);
      const text = { ...DOCUMENT_TEXT[locale], ...LETTER_TEXT[locale] };
      // The address may have been typed from paper.
      const token = request.params.token.toLowerCase().replace(/\W/g, '');
      const row = await findLetterByToken(context, token);
      if (!row) {
        return sendMissingPage(reply.status(404), text.missingPage);
      }
      const letter = await formatLetter(context.database, row, locale);
      const details = [
        [text.holder, letter.name],
        [text.reference, letter.reference],
        [text.issuedAt, letter.issuedAt],
      ];
      const balances = [
        ...letter.balances.map(({ wallet, amount }) => [wallet, amount]),
        [text.total, letter.total],
      ];
      return sendConfirmedPage(reply, {
        ...text.confirmedPage,
        cards: [details, balances],
      });
    },
  );
}
