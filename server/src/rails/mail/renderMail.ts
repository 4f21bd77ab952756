import type { Locale } from '@orilla/contract/common';
import { Eta } from 'eta';
import type { MailMessage } from './MailRail';

/** Every field is plain text; the layout escapes it. */
export interface MailContent {
  to: string;
  locale: Locale;
  subject: string;
  paragraphs: string[];
  /** A one-time code, shown large under the heading. */
  code?: string;
}

const FOOTERS: Record<Locale, string> = {
  en: 'Orilla will never ask for your PIN or a code by phone, chat or email.',
  es: 'Orilla nunca te pedirá tu PIN ni un código por teléfono, chat o correo.',
};

// Mail clients drop style sheets and SVG, so the styles are inline and the mark is two boxes.
const LAYOUT = `<!doctype html>
<html lang="<%= it.locale %>">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title><%= it.subject %></title>
</head>
<body style="margin:0;padding:32px 16px;background:#F2F2F7;color:#1E2329;font:16px/24px Inter,Helvetica,Arial,sans-serif">
  <div style="max-width:432px;margin:0 auto;padding:32px 24px 16px;border-radius:16px;background:#FFFFFF">
    <table role="presentation" cellpadding="0" cellspacing="0"><tr>
      <td>
        <div style="width:24px;height:12px;margin:0 4px 2px;border-radius:12px 12px 0 0;background:#F0B90B"></div>
        <div style="width:32px;height:3px;border-radius:2px;background:#1E2329"></div>
      </td>
      <td style="padding-left:8px;font-size:22px;font-weight:600">orilla</td>
    </tr></table>
    <h1 style="margin:32px 0 16px;font-size:24px;line-height:32px"><%= it.subject %></h1>
    <% if (it.code) { %>
    <p style="margin:0 0 16px;padding:24px 0;border-radius:12px;background:#F8F8F8;font-size:32px;font-weight:600;letter-spacing:8px;text-align:center"><%= it.code %></p>
    <% } %>
    <% for (const paragraph of it.paragraphs) { %>
    <p style="margin:0 0 16px;white-space:pre-line;overflow-wrap:anywhere"><%= paragraph %></p>
    <% } %>
  </div>
  <p style="max-width:432px;margin:16px auto 0;color:#666;font-size:13px;line-height:20px;text-align:center"><%= it.footer %></p>
</body>
</html>`;

const eta = new Eta();
const layoutTemplate = eta.compile(LAYOUT);

export function renderMail(content: MailContent): MailMessage {
  const { to, locale, subject, code, paragraphs } = content;
  const footer = FOOTERS[locale];
  const heading = code ? `${subject}: ${code}` : subject;
  return {
    to,
    subject,
    text: [heading, ...paragraphs, footer].join('\n\n'),
    html: eta.render(layoutTemplate, { ...content, footer }),
  };
}
