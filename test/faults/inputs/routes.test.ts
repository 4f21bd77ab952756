import { LIVE_SOCKET_PATH } from '@orilla/contract/liveEvents';
import { partnerEventRoute } from '@orilla/contract/partner/event';
import type { InjectOptions } from 'fastify';
import { validate as isUuid } from 'uuid';
import { afterAll, describe, expect, test } from 'vitest';
import { verifyLedger } from '../../../server/src/ledger/verifyLedger';
import { PARTNER_EVENT_HANDLERS } from '../../../server/src/rails/partner/eventHandlers';
import type { RequestDefinition } from '../../routes/defineRequest';
import { toInjectOptions, type ValidRequest } from '../../routes/ValidRequest';
import { VALID_REQUESTS } from '../../routes/validRequests';
import { createRandom } from '../createRandom';
import { OPTIONS } from '../options';
import { createFuzzTarget } from './createFuzzTarget';
import { createGenerator } from './createGenerator';
import { listLeaves } from './listLeaves';
import { mutateRequest } from './mutateRequest';
import { findIdentifiers } from './storedRows';

/** A request that hangs fails its test after this long. */
const TEST_OPTIONS = { timeout: 60_000 + 2000 * OPTIONS.inputs };
/** A route without parameters has only its headers to vary. */
const MAX_INPUTS_WITHOUT_PARAMETERS = 20;
/** These refusals change nothing, so the valid request would still succeed. */
const HARMLESS_STATUSES = [400, 404, 413, 415];
const SHARED_ID_FIELDS = ['billerId', 'recipientId'];

const target = await createFuzzTarget();
const { server, sendRequest } = target;

const isRead = ({ name }: RequestDefinition) => name.startsWith('GET');
/** Reads come last, when every table has rows of other holders. */
const definitions = VALID_REQUESTS.toSorted(
  (left, right) => isRead(left) - isRead(right),
);

const getInput = ({ params, query, body }: ValidRequest) => ({
  params,
  query,
  body,
});

function canReachOtherHolder(definition: RequestDefinition) {
  const { access, schemas } = definition;
  return (
    ['session', 'holder'].includes(access) &&
    (!isRead(definition) || schemas.params !== undefined)
  );
}

/** A holder's response may only quote the identifiers of others that the request named. */
async function sendAsCaller(
  { callerId }: ValidRequest,
  options: InjectOptions,
) {
  const response = await sendRequest(options);
  const requestText = decodeURIComponent(options.url) + options.body;
  const identifiers = findIdentifiers(response.body).filter(
    identifier => !requestText.includes(identifier),
  );
  if (callerId && identifiers.length > 0) {
    expect(
      await target.filterForeignIdentifiers(identifiers, callerId),
      requestText,
    ).toEqual([]);
  }
  return response;
}

async function sendMutations({ name, schemas, prepare }: RequestDefinition) {
  const random = createRandom(`${OPTIONS.seed} ${name}`);
  let request = await prepare(server);
  const storedIds = await target.listNewestIds();
  const hasParameters = request.params || request.body || schemas.query;
  const inputCount = hasParameters
    ? OPTIONS.inputs
    : Math.min(OPTIONS.inputs, MAX_INPUTS_WITHOUT_PARAMETERS);

  for (let index = 0; index < inputCount; index++) {
    request ??= await prepare(server);
    const generator = createGenerator(random, request, storedIds);
    const { statusCode } = await sendAsCaller(
      request,
      mutateRequest(generator, request, schemas),
    );
    const isReusable =
      HARMLESS_STATUSES.includes(statusCode) ||
      (request.method === 'GET' && statusCode === 200);
    request = isReusable ? request : undefined;
  }
}

/** Gives each id of a request the value that it has in the same request of another holder. */
async function sendForeignIds({ prepare }: RequestDefinition) {
  const otherRequest = await prepare(server);
  const request = await prepare(server);
  const expectedRows = await target.listOwnedRows(otherRequest.callerId);
  const otherLeaves = listLeaves(getInput(otherRequest));

  for (const [index, leaf] of listLeaves(getInput(request)).entries()) {
    const { value } = otherLeaves[index];
    if (isUuid(value) && !SHARED_ID_FIELDS.includes(leaf.name)) {
      const { statusCode, body } = await sendAsCaller(
        request,
        toInjectOptions({ ...request, ...leaf.replace(value) }),
      );
      // A removal succeeds if there is nothing to remove.
      expect(statusCode === 200 ? body : '{}', leaf.name).toBe('{}');
    }
  }
  await sendAsCaller(request, toInjectOptions(request));

  expect(await target.listOwnedRows(otherRequest.callerId)).toEqual(
    expectedRows,
  );
}

test('every route and partner event has a valid request', () => {
  const names = VALID_REQUESTS.map(({ name }) => name);
  const transportNames = [
    `GET ${LIVE_SOCKET_PATH}`,
    `POST ${partnerEventRoute.path}`,
  ];

  expect([...names, ...transportNames].sort()).toEqual(
    [
      ...target.routeNames,
      ...PARTNER_EVENT_HANDLERS.map(({ event }) => event.type),
    ].sort(),
  );
});

describe.for(definitions.map(definition => [definition.name, definition]))(
  '%s',
  TEST_OPTIONS,
  ([, definition]) => {
    afterAll(async () => {
      await server.runJobs();
      expect(await verifyLedger(server.context.database)).toEqual([]);
    });

    test('accepts its valid request', async () => {
      const request = await definition.prepare(server);

      const { statusCode, body } = await sendAsCaller(
        request,
        toInjectOptions(request),
      );

      expect(statusCode, body).toBeLessThan(400);
    });

    test('does not fail on mutated requests', () => sendMutations(definition));

    if (canReachOtherHolder(definition)) {
      test('neither reads nor changes the rows of another holder', () =>
        sendForeignIds(definition));
    }
  },
);
