import { LIVE_SOCKET_PATH } from '@orilla/contract/liveEvents';
import { partnerEventRoute } from '@orilla/contract/partner/event';
import { afterAll, describe, expect, test } from 'vitest';
import { verifyLedger } from '../../../server/src/ledger/verifyLedger';
import { PARTNER_EVENT_HANDLERS } from '../../../server/src/rails/partner/eventHandlers';
import type { RequestDefinition } from '../../routes/defineRequest';
import { toInjectOptions } from '../../routes/ValidRequest';
import { VALID_REQUESTS } from '../../routes/validRequests';
import { OPTIONS } from '../options';
import { createFuzzTarget } from './createFuzzTarget';
import { sendForeignIds } from './sendForeignIds';
import { sendMutations } from './sendMutations';

/** A request that hangs fails its test after this long. */
const TEST_OPTIONS = { timeout: 60_000 + 2000 * OPTIONS.inputs };

const target = await createFuzzTarget();
const { server, sendAsCaller } = target;

const isRead = ({ name }: RequestDefinition) => name.startsWith('GET');
/** Reads come last, when every table has rows of other holders. */
const definitions = VALID_REQUESTS.toSorted(
  (left, right) => isRead(left) - isRead(right),
);

function canReachOtherHolder(definition: RequestDefinition) {
  const { access, schemas } = definition;
  return (
    ['session', 'holder'].includes(access) &&
    (!isRead(definition) || schemas.params !== undefined)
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

    test('does not fail on mutated requests', () =>
      sendMutations(target, definition));

    if (canReachOtherHolder(definition)) {
      test('neither reads nor changes the rows of another holder', () =>
        sendForeignIds(target, definition));
    }
  },
);
