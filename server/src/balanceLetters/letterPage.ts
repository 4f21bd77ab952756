import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { DOCUMENT_TEXT } from '../documents/documentText';
import { compilePage } from '../publicPages/compilePage';
import { registerLinkPage } from '../publicPages/registerLinkPage';
import { formatLetter } from './formatLetter';
import { findLetterByTokenHash, LETTER_PAGE_PATH } from './letterRecords';
import { LETTER_TEXT } from './letterText';

const sendPage = compilePage(`
  <h1><%= it.title %></h1>
  <p class="notice success"><%= it.message %></p>
  <% for (const fields of it.cards) { %>
    <dl class="card stacked-rows">
      <% for (const [label, value] of fields) { %>
        <div><dt><%= label %></dt><dd><%= value %></dd></div>
      <% } %>
    </dl>
  <% } %>
  <p class="muted caption"><%= it.note %></p>`);

export function registerLetterPage(
  api: FastifyInstance,
  context: ServerContext,
): void {
  registerLinkPage(api, context, {
    path: LETTER_PAGE_PATH,
    sendPage,
    async loadData(tokenHash, { locale }) {
      const row = await findLetterByTokenHash(context, tokenHash);
      if (!row) {
        return undefined;
      }
      const text = { ...DOCUMENT_TEXT[locale], ...LETTER_TEXT[locale] };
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
      return { ...text.page, cards: [details, balances] };
    },
  });
}
