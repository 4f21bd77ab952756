import { randomUUID } from 'node:crypto';
import { IDEMPOTENCY_HEADER, type Route } from '@orilla/contract/route';
import { buildUploadForm } from '@orilla/contract/upload';
import type { InjectOptions } from 'fastify';
import { createImage } from '../../server/identityRequests';
import type { Random } from '../createRandom';
import { generateValue, type Generator } from './generateValue';
import {
  EDGE_STRINGS,
  EDGE_TIMESTAMPS,
  EDGE_VALUES,
  MALFORMED_BODIES,
  MARKUP,
} from './values';

const JPEG = await createImage().jpeg().toBuffer();
const FORM_FIELDS = ['code', 'email', 'token', 'lang', 'currency', 'network'];

function toText(value: unknown): string {
  return typeof value === 'string'
    ? value.toWellFormed()
    : String(JSON.stringify(value));
}

function encodeForm(fields: unknown): string {
  const entries = Object.entries(
    typeof fields === 'object' ? { ...fields } : {},
  )
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, toText(value)]);
  return String(new URLSearchParams(entries));
}

function buildUrl(path: string, getParam, query: unknown): string {
  const filledPath = path.replace(/:(\w+)|\*/g, (_placeholder, name) =>
    encodeURIComponent(toText(getParam(name))),
  );
  return `${filledPath}?${encodeForm(query)}`;
}

/** Cursors are JSON sort keys, which a client can decode and edit. */
export function generateCursor(random: Random): string {
  const value = random.drawItem(EDGE_VALUES);
  const id = randomUUID();
  const sortKey = random.drawItem([
    id,
    value,
    [value, id],
    [random.drawItem(EDGE_TIMESTAMPS), id],
    Number.MAX_SAFE_INTEGER,
  ]);
  return Buffer.from(String(JSON.stringify(sortKey))).toString('base64url');
}

function generatePhoto(random: Random): Blob {
  const isTruncated = random.drawBoolean(0.2);
  const size = isTruncated ? random.drawInteger(0, JPEG.length) : undefined;
  return new Blob([JPEG.subarray(0, size)]);
}

function generateBody(generator: Generator, route: Route) {
  const { random } = generator;
  if (route.method !== 'GET' && random.drawBoolean(0.08)) {
    const [contentType, body] = random.drawItem(MALFORMED_BODIES);
    return { contentType, body };
  }
  if (!route.body) {
    return {};
  }
  const value = generateValue(generator, route.body);
  if (route.files) {
    const files = route.files.map(name => [name, generatePhoto(random)]);
    return { body: buildUploadForm(value?.body, Object.fromEntries(files)) };
  }
  return { contentType: 'application/json', body: JSON.stringify(value) };
}

export function generateRequest(
  generator: Generator,
  route: Route,
): InjectOptions {
  const params = route.params && generateValue(generator, route.params);
  const query = route.query && generateValue(generator, route.query);
  const { contentType, body } = generateBody(generator, route);
  return {
    method: route.method,
    url: buildUrl(route.path, name => params?.[name], query),
    headers: {
      [IDEMPOTENCY_HEADER]: randomUUID(),
      ...(contentType && { 'content-type': contentType }),
    },
    body,
  };
}

/** For a route without a schema, which reads form fields and the browser's headers. */
export function generatePageRequest(
  random: Random,
  { method, path }: Pick<Route, 'method' | 'path'>,
): InjectOptions {
  const drawText = () =>
    random.drawItem([MARKUP, random.drawItem(EDGE_STRINGS)]);
  const fields = Object.fromEntries(
    FORM_FIELDS.map(name => [name, drawText()]),
  );
  const [contentType, body] = random.drawBoolean(0.2)
    ? random.drawItem(MALFORMED_BODIES)
    : ['application/x-www-form-urlencoded', encodeForm(fields)];
  return {
    method,
    url: buildUrl(path, drawText, fields),
    headers: {
      'content-type': contentType,
      'accept-language': drawText(),
      cookie: drawText(),
      range: random.drawItem(['bytes=0-', 'bytes=9999999-', 'bytes=-']),
    },
    body: method === 'GET' ? undefined : body,
  };
}
