import { randomUUID } from 'node:crypto';
import { IDEMPOTENCY_HEADER, type Route } from '@orilla/contract/route';
import { buildUploadForm } from '@orilla/contract/upload';
import type { InjectOptions } from 'fastify';
import { signPartnerEvent } from '../../dev/sandbox/partner/signPartnerEvent';
import { WEBHOOK_SECRET } from '../server/railFixtures';

/** A request before it is encoded, so that a test can change any value in it. */
export interface ValidRequest extends Pick<Route, 'method' | 'path'> {
  params?: unknown;
  query?: unknown;
  body?: unknown;
  /** Defaults to `json`. */
  bodyFormat?: keyof typeof BODY_FORMATS;
  files?: Record<string, Blob>;
  /** Makes `body` the data of a signed partner event. */
  eventType?: string;
  headers?: Record<string, string>;
  /** Set if the caller is a holder. */
  callerId?: string;
}

function toText(value: unknown): string {
  const text =
    typeof value === 'string' ? value : String(JSON.stringify(value));
  // Replaces lone surrogates, which a URL cannot hold.
  return Buffer.from(text).toString();
}

function toTextFields(fields: unknown): Record<string, string> {
  return Object.fromEntries(
    Object.entries(typeof fields === 'object' ? { ...fields } : {})
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, toText(value)]),
  );
}

function encodeForm(fields: unknown): string {
  return String(new URLSearchParams(toTextFields(fields)));
}

const BODY_FORMATS = {
  json: {
    contentType: 'application/json',
    encode: (body: unknown) => JSON.stringify(body),
  },
  form: {
    contentType: 'application/x-www-form-urlencoded',
    encode: encodeForm,
  },
  xml: { contentType: 'application/xml', encode: toText },
};

function buildUrl({ path, params, query }: ValidRequest): string {
  const fields = toTextFields(params);
  const filledPath = path.replace(/:(\w+)|\*/g, (_placeholder, name = '*') =>
    encodeURIComponent(String(fields[name])),
  );
  return `${filledPath}?${encodeForm(query)}`;
}

function encodeBody({
  body,
  bodyFormat = 'json',
  files,
  eventType,
}: ValidRequest): InjectOptions {
  if (eventType) {
    const event = { id: randomUUID(), type: eventType, data: body };
    return signPartnerEvent(WEBHOOK_SECRET, event);
  }
  if (files) {
    return { body: buildUploadForm(body, files) };
  }
  if (body === undefined) {
    return {};
  }
  const { contentType, encode } = BODY_FORMATS[bodyFormat];
  return { body: encode(body), headers: { 'content-type': contentType } };
}

/** Each call draws a new idempotency key or event id. */
export function toInjectOptions(request: ValidRequest): InjectOptions {
  const { body, headers } = encodeBody(request);
  return {
    method: request.method,
    url: buildUrl(request),
    headers: {
      [IDEMPOTENCY_HEADER]: randomUUID(),
      ...headers,
      ...request.headers,
    },
    body,
  };
}
