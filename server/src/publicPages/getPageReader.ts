import type { Locale } from '@orilla/contract/common';
import type { FastifyRequest } from 'fastify';
import { getPageLocale } from './getPageLocale';

/** Captures the country of the first language tag, as in `es-AR` or `zh-Hant-TW`. */
const FIRST_COUNTRY_PATTERN = /^[a-z]{2,3}(?:-[a-z]{4})?-([a-z]{2})\b/i;

export interface PageReader {
  locale: Locale;
  /** Undefined if the browser names none, as with `en` or `es-419`. */
  country: string | undefined;
}

export function getPageReader(request: FastifyRequest): PageReader {
  const languages = request.headers['accept-language'] ?? '';
  return {
    locale: getPageLocale(request),
    country: FIRST_COUNTRY_PATTERN.exec(languages)?.[1]?.toUpperCase(),
  };
}
