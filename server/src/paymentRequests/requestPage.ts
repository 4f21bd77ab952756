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
import { createPageFormatter } from '../publicPages/createPageFormatter';
import { registerLinkPage } from '../publicPages/registerLinkPage';
import { findUsername } from '../usernames/usernameRecords';
import { buildQrText } from './buildQrText';
import { REQUEST_PAGE_TEXT } from './requestPageText';
import type { PaymentRequestRow } from './tables';
import { REQUEST_PAGE_PATH, toPaymentRequest } from './toPaymentRequest';

const sendPage = compilePage(`
  <% const { text, payment } = it %>
  <div class="summary">
    <h1><%= it.heading %></h1>
    <p class="amount"><%= it.amount %></p>
    <% if (it.note) { %><p>“<bdi><%= it.note %></bdi>”</p><% } %>
    <p class="badge <%= payment ? 'warning' : 'success' %>"><%= payment ? text.open : text.paid %></p>
  </div>
  <% if (payment) { %>
    <h2><%= text.instructionsHeading %></h2>
    <figure class="qr-code">
      <img src="<%= payment.qrImageUrl %>" alt="<%= text.qrCode %>" width="200" height="200">
      <figcaption class="muted caption"><%= payment.qrHint %></figcaption>
    </figure>
    <dl class="card copyable-rows">
      <% for (const { label, value } of payment.fields) { %>
        <div><dt><%= label %></dt><dd><%= value %></dd></div>
      <% } %>
    </dl>
    <p class="notice warning"><%= payment.networkWarning %> <%= text.exactAmount %></p>
    <% if (payment.usernameHint) { %><p class="card caption"><%= payment.usernameHint %></p><% } %>
    <p class="muted caption"><%= text.caution %></p>
  <% } else { %>
    <p class="card"><%= text.paidMessage %></p>
  <% } %>`);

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
  const qrSvg = await QRCode.toString(
    buildQrText(instructions, toAmountString(amount, currency), pageUrl),
    { type: 'svg' },
  );
  return {
    qrImageUrl: `data:image/svg+xml,${encodeURIComponent(qrSvg)}`,
    qrHint: text.qrHints[instructions.kind],
    fields: listDepositFields(instructions, name => text.fields[name]),
    networkWarning: network ? text.formatNetworkWarning(currency, network) : '',
    usernameHint: username && text.formatUsernameHint(username),
  };
}

async function loadPageData(
  context: ServerContext,
  tokenHash: Buffer,
  locale: Locale,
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
  const text = REQUEST_PAGE_TEXT[locale];
  const { fullName } = await getProfile(context.database, row.profileId);
  return {
    text,
    title: text.title,
    heading: text.formatHeading(shortenName(fullName)),
    amount: createPageFormatter(locale, currency).formatAmount(
      amount,
      currency,
    ),
    note,
    payment:
      status === 'open' &&
      (await loadPaymentDetails(context, row, url, locale)),
  };
}

export function registerRequestPage(
  api: FastifyInstance,
  context: ServerContext,
): void {
  registerLinkPage(api, {
    path: REQUEST_PAGE_PATH,
    sendPage,
    loadData: (tokenHash, locale) => loadPageData(context, tokenHash, locale),
  });
}
