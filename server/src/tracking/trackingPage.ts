import type { TransactionStatus } from '@orilla/contract/transactions';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { negateAmount } from '../ledger/journal';
import { getProfile } from '../profiles/getProfile';
import { shortenName } from '../profiles/shortenName';
import { compilePage } from '../publicPages/compilePage';
import { createPageFormatter } from '../publicPages/createPageFormatter';
import type { PageReader } from '../publicPages/getPageReader';
import { registerLinkPage } from '../publicPages/registerLinkPage';
import { getReceipt } from '../transactions/getReceipt';
import { getProgress } from './getProgress';
import { maskDestination } from './maskDestination';
import { TRACKING_PAGE_PATH } from './trackingLinks';
import { TRACKING_PAGE_TEXT } from './trackingPageText';

const STATUS_TONES: Record<TransactionStatus, string> = {
  pending: 'warning',
  completed: 'success',
  failed: 'error',
  reversed: 'error',
};

const sendPage = compilePage(`
  <% const { text } = it %>
  <div class="summary">
    <h1><%= it.heading %></h1>
    <p class="amount"><%= it.amount %></p>
    <p class="badge <%= it.tone %>" role="status"><%= text.statuses[it.status] %></p>
    <% if (it.expectedTime) { %>
      <p class="muted caption"><%= it.isDelayed ? text.delayed : text.formatEstimate(it.expectedTime) %></p>
    <% } %>
  </div>
  <ol class="card timeline">
    <% for (const { name, time } of it.steps) { %>
      <li class="<%= time ? name : 'upcoming' %>">
        <%= text.steps[name] %>
        <div class="muted caption"><%= time ?? text.upcoming %></div>
      </li>
    <% } %>
  </ol>
  <dl class="card detail-rows">
    <% for (const [name, value] of it.rows) { %>
      <div><dt><%= text.rows[name] %></dt><dd><%= value %></dd></div>
    <% } %>
  </dl>
  <% if (it.status === 'pending') { %><a class="button" href=""><%= text.refresh %></a><% } %>
  <h2><%= text.proofHeading %></h2>
  <p class="muted caption"><%= it.proof %></p>`);

async function loadPageData(
  { database, settings, clock }: ServerContext,
  tokenHash: Buffer,
  reader: PageReader,
) {
  const link = await database
    .selectFrom('trackingLinks')
    .select(['profileId', 'transactionId'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', clock.now())
    .executeTakeFirst();
  if (!link) {
    return undefined;
  }
  const receipt = await getReceipt(
    database,
    link.profileId,
    link.transactionId,
  );
  const { fullName } = await getProfile(database, link.profileId);
  const text = TRACKING_PAGE_TEXT[reader.locale];
  const { formatAmount, formatDateTime } = createPageFormatter(
    reader,
    receipt.currency,
  );
  const { status, steps } = getProgress(receipt);
  const expectedAt = status === 'pending' ? receipt.expectedAt : null;
  const rows = {
    destination: maskDestination(receipt),
    bank: receipt.beneficiary?.bankName,
    reference: receipt.reference,
  };
  return {
    text,
    title: text.title,
    heading: text.formatHeading(shortenName(fullName)),
    amount: formatAmount(negateAmount(receipt.amount), receipt.currency),
    status,
    tone: STATUS_TONES[status],
    expectedTime: expectedAt && formatDateTime(expectedAt),
    isDelayed: expectedAt !== null && new Date(expectedAt) < clock.now(),
    steps: steps.map(({ name, occurredAt }) => ({
      name,
      time: occurredAt && formatDateTime(occurredAt),
    })),
    rows: Object.entries(rows).filter(([, value]) => value),
    proof: text.formatProof(new URL(settings.PUBLIC_URL).host),
  };
}

export function registerTrackingPage(
  api: FastifyInstance,
  context: ServerContext,
): void {
  registerLinkPage(api, context, {
    path: TRACKING_PAGE_PATH,
    sendPage,
    loadData: (tokenHash, reader) => loadPageData(context, tokenHash, reader),
  });
}
