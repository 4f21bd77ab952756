import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import { errorBodySchema } from '@orilla/contract/errors';
import { partnerEventRoute } from '@orilla/contract/partner/event';
import type { Route } from '@orilla/contract/route';
import { expect, test } from 'vitest';
import { deriveCbu } from '../../../dev/sandbox/accountNumbers';
import { signPartnerEvent } from '../../../dev/sandbox/partner/signPartnerEvent';
import { PARTNER_EVENT_HANDLERS } from '../../../server/src/rails/partner/eventHandlers';
import { IBAN } from '../../accountFixtures';
import { LOCATIONS } from '../../locations';
import { TEST_INVOICE } from '../../server/createBillTestServer';
import { WEBHOOK_SECRET } from '../../server/createCardTestServer';
import { createRandom } from '../createRandom';
import { OPTIONS } from '../options';
import { createFuzzTarget } from './createFuzzTarget';
import {
  generateCursor,
  generatePageRequest,
  generateRequest,
} from './generateRequest';
import { generateValue } from './generateValue';
import { filterIds } from './storedRows';
import { MARKUP } from './values';

/** A request that hangs fails its test after this long. */
const TEST_OPTIONS = { timeout: 60_000 + 1000 * OPTIONS.inputs };
const INTERNALS_PATTERN =
  /node_modules|\.ts:\d+|\$argon2|violates .*constraint/;
const PUBLIC_LINK_PATTERN = /"https:\/\/orilla\.example(\/[^"]+)"/g;

const target = await createFuzzTarget();
const { api, server, caller, otherHolder } = target;

function isRemoval({ method, path }: Route) {
  return method === 'DELETE' || path.includes('cancel');
}

/** Removals come last, so that the other routes find their rows. */
function listRoutes(...accessLevels: Route['access'][]) {
  return api.contractRoutes
    .filter(route => accessLevels.includes(route.access))
    .toSorted((left, right) => isRemoval(left) - isRemoval(right))
    .map(route => [`${route.method} ${route.path}`, route]);
}

async function createGenerator(title: string, credentials = {}) {
  const random = createRandom(`${OPTIONS.seed} ${title}`);
  const ids = await target.listIds();
  const knownValues = {
    ...LOCATIONS.Madrid,
    accountRef: [IBAN, deriveCbu(caller.profileId)],
    carrier: 'Claro',
    customerRef: '1234567890',
    email: [caller.email, otherHolder.email, 'marta@example.com'],
    invoiceNumber: TEST_INVOICE.number,
    phone: [caller.profile.phone, '+34612345678'],
    purchaseId: ['purchase-1', 'purchase-2', 'purchase-3'],
  };

  function listKnownValues(name: string) {
    if (name === 'cursor') {
      return [generateCursor(random)];
    }
    return /^id$|Ids?$/.test(name)
      ? filterIds(ids, title, name)
      : [credentials[name] ?? knownValues[name] ?? []].flat();
  }

  return { random, listKnownValues };
}

async function sendRequest(request) {
  const response = await api.inject(request);
  const message = inspect(request, { maxStringLength: 600 });
  expect(response.statusCode, message).toBeLessThan(500);
  expect(response.body, message).not.toMatch(INTERNALS_PATTERN);
  return response;
}

async function requestPage(request) {
  const { headers, body } = await sendRequest(request);
  const isHtml = headers['content-type']?.includes('html');
  expect(isHtml ? body : '').not.toContain(MARKUP);
}

async function fuzzRoute(title: string, route: Route, signIn) {
  const credentials = await signIn();
  const generator = await createGenerator(title, credentials);
  const responses = [];
  for (let index = 0; index < OPTIONS.inputs; index++) {
    const request = generateRequest(generator, route);
    request.headers.authorization = `Bearer ${credentials.token}`;
    request.headers.cookie = credentials.cookie ?? '';
    const response = await sendRequest(request);
    if (response.statusCode >= 400) {
      expect(response.json()).toEqual(expect.schemaMatching(errorBodySchema));
    }
    if ([401, 423].includes(response.statusCode)) {
      Object.assign(credentials, await signIn());
    }
    for (const [, url] of response.body.matchAll(PUBLIC_LINK_PATTERN)) {
      await requestPage({ url });
    }
    responses.push(response);
  }
  await server.runJobs();
  return responses;
}

test.for(listRoutes('session', 'holder'))(
  '%s neither fails nor reaches another holder',
  TEST_OPTIONS,
  async ([title, route]) => {
    const expectedRows = await target.listOwnedRows(otherHolder.profileId);
    const otherIds = (await target.listIds())
      .filter(({ profileId }) => profileId === otherHolder.profileId)
      .map(({ id }) => id);
    const { fullName, phone } = otherHolder.profile;

    const responses = await fuzzRoute(title, route, target.signInCaller);

    for (const { statusCode, body } of responses) {
      // A refusal may quote the id that the request named.
      const secrets = [fullName, phone, ...(statusCode < 400 ? otherIds : [])];
      expect(secrets.filter(secret => body.includes(secret))).toEqual([]);
    }
    expect(await target.listOwnedRows(otherHolder.profileId)).toEqual(
      expectedRows,
    );
  },
);

test.for(listRoutes('public'))(
  '%s neither fails nor names a holder',
  TEST_OPTIONS,
  async ([title, route]) => {
    for (const { body } of await fuzzRoute(title, route, target.signInCaller)) {
      expect(body).not.toContain(otherHolder.profile.fullName);
    }
  },
);

test.for(target.pageRoutes.map(({ method, path }) => [method, path]))(
  '%s %s neither fails nor reflects markup',
  TEST_OPTIONS,
  async ([method, path]) => {
    const { random } = await createGenerator(`${method} ${path}`);
    for (let index = 0; index < OPTIONS.inputs; index++) {
      await requestPage(generatePageRequest(random, { method, path }));
    }
  },
);

test.for(PARTNER_EVENT_HANDLERS.map(({ event }) => [event.type, event.data]))(
  'event %s with a valid signature does not fail',
  TEST_OPTIONS,
  async ([type, schema]) => {
    // The path makes `id` name an outgoing payment, as in the settlement events.
    const generator = await createGenerator(`${type} /outgoing/:id`);
    for (let index = 0; index < OPTIONS.inputs; index++) {
      const data = generateValue(generator, schema);
      await sendRequest({
        method: partnerEventRoute.method,
        url: partnerEventRoute.path,
        ...signPartnerEvent(WEBHOOK_SECRET, { id: randomUUID(), type, data }),
      });
    }
    await server.runJobs();
  },
);

test.for(listRoutes('staff', 'admin'))(
  '%s does not fail',
  TEST_OPTIONS,
  async ([title, route]) => {
    await fuzzRoute(title, route, () => server.createStaff({ role: 'admin' }));
  },
);
