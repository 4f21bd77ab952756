import { createHash } from 'node:crypto';
import type { Locale } from '@orilla/contract/common';
import { Eta } from 'eta';
import type { FastifyReply } from 'fastify';
import { SHORE_PATH, SUN_PATH } from '../logoPaths';
import { getPageLocale } from './getPageLocale';
import { STYLE_SHEET } from './styleSheet';

/** Sends the page. `data` is the template's `it`, in the language of `getPageLocale`. */
export type PageSender = <Data extends { title: string }>(
  reply: FastifyReply,
  data: Data,
) => FastifyReply;

function toHashSource(content: string): string {
  return `'sha256-${createHash('sha256').update(content).digest('base64')}'`;
}

/** The policy allows no script but `script`, and no request to another origin. */
function buildHeaders(script: string | undefined): Record<string, string> {
  return {
    'cache-control': 'no-store',
    'content-security-policy': [
      "default-src 'none'",
      `style-src ${toHashSource(STYLE_SHEET)}`,
      ...(script ? [`script-src ${toHashSource(script)}`] : []),
      "font-src 'self'",
      'img-src data:',
      "form-action 'self'",
      "base-uri 'none'",
      "frame-ancestors 'none'",
    ].join('; '),
    'content-type': 'text/html; charset=utf-8',
    'x-robots-tag': 'noindex',
  };
}

const OTHER_LANGUAGES: Record<Locale, { locale: Locale; name: string }> = {
  en: { locale: 'es', name: 'Español' },
  es: { locale: 'en', name: 'English' },
};

const eta = new Eta();

const layoutTemplate = eta.compile(`<!doctype html>
<html lang="<%= it.locale %>">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title><%= it.title %> · Orilla</title>
  <link rel="icon" href="data:,">
  <style><%~ it.styleSheet %></style>
</head>
<body>
  <header>
    <svg width="36" height="36" viewBox="0 3 48 48" aria-hidden="true">
      <path d="${SUN_PATH}" fill="#F0B90B"/>
      <path d="${SHORE_PATH}"
        fill="none" stroke="currentColor" stroke-width="3" stroke-linecap="round"/>
    </svg>
    <strong>orilla</strong>
    <a href="?lang=<%= it.otherLanguage.locale %>" lang="<%= it.otherLanguage.locale %>"><%= it.otherLanguage.name %></a>
  </header>
  <main><%~ it.content %></main>
  <% if (it.script) { %><script><%~ it.script %></script><% } %>
</body>
</html>`);

/** Compiles an Eta template for a page's content. `<%= %>` escapes its value. */
export function compilePage(source: string, script?: string): PageSender {
  const headers = buildHeaders(script);
  const contentTemplate = eta.compile(source);
  return (reply, data) => {
    const locale = getPageLocale(reply.request);
    return reply.headers(headers).send(
      eta.render(layoutTemplate, {
        locale,
        otherLanguage: OTHER_LANGUAGES[locale],
        title: data.title,
        styleSheet: STYLE_SHEET,
        script,
        content: eta.render(contentTemplate, data),
      }),
    );
  };
}
