import { UNAUTHENTICATED_CLOSE_CODE } from '@orilla/contract/liveEvents';
import { afterAll, expect, test } from 'vitest';
import { createTestServer } from '../../server/createTestServer';
import { openLiveSocket } from '../../server/openLiveSocket';
import { EDGE_VALUES } from './values';

const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;

const server = await createTestServer();
afterAll(server.close);

test('a socket whose token is an edge value is closed without an event', async () => {
  for (const token of EDGE_VALUES) {
    const { events, closeCode } = await openLiveSocket(server.api, token);

    expect(events).toEqual([]);
    expect(await closeCode).toBeOneOf([
      UNAUTHENTICATED_CLOSE_CODE,
      MESSAGE_TOO_BIG_CLOSE_CODE,
    ]);
  }
});
