import { toAmountString } from '@orilla/contract/amount';
import type { Locale } from '@orilla/contract/common';
import { listDepositFields } from '@orilla/contract/depositFields';
import type { FastifyInstance } from 'fastify';
import QRCode from 'qrcode';
import type { ServerContext } from '../context';
import { getDepositInstructions } from '../deposits/getDepositInstructions';
import { getProfile } from '../profiles/getProfile';
import { shortenName } from '../profiles/shortenName';
import { compilePage } from '../publicPages/compilePage';
import { COPY_LABELS, COPY_SCRIPT } from '../publicPages/copyButtons';
import { createPageFormatter } from '../publicPages/createPageFormatter';
import type { PageReader } from '../publicPages/getPageReader';
import { registerLinkPage } from '../publicPages/registerLinkPage';
import { findUsername } from '../usernames/usernameRecords';
import { buildQrText } from './buildQrText';
import { REQUEST_PAGE_TEXT } from './requestPageText';
import type { PaymentRequestRow } from './tables';
import { REQUEST_PAGE_PATH, toPaymentRequest } from './toPaymentRequest';

const sendPage = compilePage(
  `
  <% const { text, payment } = it %>
  <div class="summary">
    <h1><%= it.heading %></h1>
    <p class="amount"><%= it.amount %></p>
    <% if (it.note) { %><p>“<bdi><%= it.note %></bdi>”</p><% } %>
    <p class="badge <%= payment ? 'warning' : 'success' %>"><%= payment ? text.open : text.paid %></p>
  </div>
  <% if (payment) { %>
    <h2><%= text.instructionsHeading %></h2>
    <dl class="card stacked-rows">
      <% for (const [index, { label, value, groupedValue }] of payment.fields.entries()) { %>
        <div>
          <dt id="field-<%= index %>"><%= label %></dt>
          <dd><% for (const group of groupedValue?.split(' ') ?? [value]) { %><span><%= group %></span><% } %></dd>
          <% if (label !== text.fields.network) { %>
            <dd class="copy">
              <button type="button" data-value="<%= value %>" data-copied-label="<%= payment.copyLabels.copied %>"
                aria-describedby="field-<%= index %>" aria-live="polite"><%= payment.copyLabels.copy %></button>
            </dd>
          <% } %>
        </div>
      <% } %>
    </dl>
    <p class="notice warning"><%= payment.networkWarning %> <%= text.exactAmount %></p>
    <figure class="qr-code <%= payment.isPageQrCode ? 'desktop-only' : '' %>">
      <img src="<%= payment.qrImageUrl %>" alt="<%= text.qrCode %>" width="200" height="200">
      <figcaption class="muted caption"><%= payment.qrHint %></figcaption>
    </figure>
    <% if (payment.usernameHint) { %><p class="card caption"><%= payment.usernameHint %></p><% } %>
    <p class="muted caption"><%= text.caution %></p>
  <% } else { %>
    <p class="card"><%= text.paidMessage %></p>
  <% } %>`,
  COPY_SCRIPT,
);

async function loadPaymentDetails(
  context: ServerContext,
  { profileId, currency, network, amount }: PaymentRequestRow,
  pageUrl: string,
  locale: Locale,
) {
  const text = REQUEST_PAGE_TEXT[locale];
  const instructions = await getDepositInstructions(context, profileId, {
    currency,
    network: network ?? undefined,
  });
  const username = await findUsername(context.database, profileId);
  const qrText = buildQrText(
    instructions,
    toAmountString(amount, currency),
    pageUrl,
  );
  const qrSvg = await QRCode.toString(qrText, { type: 'svg' });
  return {
    qrImageUrl: `data:image/svg+xml,${encodeURIComponent(qrSvg)}`,
    isPageQrCode: qrText === pageUrl,
    qrHint: text.qrHints[instructions.kind],
    fields: listDepositFields(instructions, name => text.fields[name]),
    copyLabels: COPY_LABELS[locale],
    networkWarning: network ? text.formatNetworkWarning(currency, network) : '',
    usernameHint: username && text.formatUsernameHint(username),
  };
}

async function loadPageData(
  context: ServerContext,
  tokenHash: Buffer,
  reader: PageReader,
) {
  const row = await context.database
    .selectFrom('paymentRequests')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (!row) {
    return undefined;
  }
  const { url, status, amount, currency, note } = toPaymentRequest(
    context,
    row,
  );
  if (!url) {
    return undefined;
  }
  const text = REQUEST_PAGE_TEXT[reader.locale];
  const { fullName } = await getProfile(context.database, row.profileId);
  return {
    text,
    title: text.title,
    heading: text.formatHeading(shortenName(fullName)),
    amount: createPageFormatter(reader, currency).formatAmount(
      amount,
      currency,
    ),
    note,
    payment:
      status === 'open' &&
      (await loadPaymentDetails(context, row, url, reader.locale)),
  };
}

export function registerRequestPage(
  api: FastifyInstance,
  context: ServerContext,
): void {
  registerLinkPage(api, context, {
    path: REQUEST_PAGE_PATH,
    sendPage,
    loadData: (tokenHash, reader) => loadPageData(context, tokenHash, reader),
  });
}
