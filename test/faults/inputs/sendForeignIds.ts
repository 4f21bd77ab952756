import { validate as isUuid } from 'uuid';
import { expect } from 'vitest';
import type { RequestDefinition } from '../../routes/defineRequest';
import { toInjectOptions, type ValidRequest } from '../../routes/ValidRequest';
import type { FuzzTarget } from './createFuzzTarget';
import { listLeaves } from './listLeaves';

/** Every holder may use these. */
const SHARED_ID_FIELDS = ['billerId', 'recipientId'];

function getInput({ params, query, body }: ValidRequest) {
  return { params, query, body };
}

/** Gives each id of a request the value that it has in the same request of another holder. */
export async function sendForeignIds(
  { server, sendAsCaller, listOwnedRows }: FuzzTarget,
  { prepare }: RequestDefinition,
) {
  const otherRequest = await prepare(server);
  const request = await prepare(server);
  const expectedRows = await listOwnedRows(otherRequest.callerId);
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

  expect(await listOwnedRows(otherRequest.callerId)).toEqual(expectedRows);
}
