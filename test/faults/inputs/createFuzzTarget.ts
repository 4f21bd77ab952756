import { inspect } from 'node:util';
import { errorBodySchema } from '@orilla/contract/errors';
import { approvalRoutes } from '@orilla/contract/staff/approvals';
import type { InjectOptions } from 'fastify';
import { afterAll, expect } from 'vitest';
import type { Feature } from '../../../server/src/Feature';
import { FEATURES } from '../../../server/src/features';
import { createRouteServer } from '../../routes/createRouteServer';
import { toInjectOptions, type ValidRequest } from '../../routes/ValidRequest';
import { createRowReader, findIdentifiers } from './storedRows';
import { MARKUP } from './values';

const INTERNALS_PATTERN =
  /node_modules|\.ts:\d+|\$argon2|violates .*constraint/;
const PUBLIC_LINK_PATTERN = /"https:\/\/orilla\.example(\/[^"]+)"/g;
const APPROVAL_PATTERN = /"approvalId":"([^"]+)"/;

export type FuzzTarget = Awaited<ReturnType<typeof createFuzzTarget>>;

/** Also collects the routes that the contract does not define, such as public pages. */
function observeRoutes(routeNames: Set<string>): Feature[] {
  return FEATURES.map(feature => ({
    ...feature,
    registerRoutes(scope, context) {
      scope.addHook('onRoute', ({ method: methods, url }) => {
        for (const method of [methods].flat()) {
          routeNames.add(`${method === 'HEAD' ? 'GET' : method} ${url}`);
        }
      });
      feature.registerRoutes?.(scope, context);
    },
  }));
}

export async function createFuzzTarget() {
  const routeNames = new Set<string>();
  const server = await createRouteServer({
    features: observeRoutes(routeNames),
  });
  afterAll(server.close);
  const rowReader = await createRowReader(server.context.pool);

  async function approveRequest(id: string) {
    const { cookie } = await server.createStaff();
    const { method, path } = approvalRoutes.decideApproval;
    await sendRequest(
      toInjectOptions({
        method,
        path,
        params: { id },
        body: { decision: 'approved' },
        headers: { cookie },
      }),
    );
  }

  /** Checks what must hold for any input. Accepted input is followed to its public page and through its approval. */
  async function sendRequest(request: InjectOptions) {
    const response = await server.api.inject(request);
    const { statusCode, headers, body } = response;
    const message = inspect(request, { maxStringLength: 600 });
    expect(statusCode, message).toBeLessThan(500);
    expect(body, message).not.toMatch(INTERNALS_PATTERN);
    if (headers['content-type']?.includes('html')) {
      expect(body, message).not.toContain(MARKUP);
    } else if (statusCode >= 400) {
      expect(response.json(), message).toEqual(
        expect.schemaMatching(errorBodySchema),
      );
    }

    if (request.method !== 'GET') {
      for (const [, url] of body.matchAll(PUBLIC_LINK_PATTERN)) {
        await sendRequest({ method: 'GET', url });
      }
      const approvalId = APPROVAL_PATTERN.exec(body)?.[1];
      if (approvalId) {
        await approveRequest(approvalId);
      }
    }
    return response;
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
        await rowReader.filterForeignIdentifiers(identifiers, callerId),
        requestText,
      ).toEqual([]);
    }
    return response;
  }

  return { server, routeNames, sendAsCaller, ...rowReader };
}
