import { localeSchema, type Locale } from '@orilla/contract/common';
import type { FastifyRequest } from 'fastify';

function isLocale(value: unknown): value is Locale {
  return localeSchema.safeParse(value).success;
}

/** The `lang` query parameter, or else the browser's first supported language. */
export function getPageLocale({ query, headers }: FastifyRequest): Locale {
  const { lang } = query as { lang?: unknown };
  const browserLanguages = (headers['accept-language'] ?? '')
    .toLowerCase()
    .split(',')
    .map(range => range.trim().split(/[-;]/)[0]);
  return [lang, ...browserLanguages].find(isLocale) ?? 'en';
}
