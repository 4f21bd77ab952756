import { validate as isUuid } from 'uuid';
import { expect } from 'vitest';
import type { RequestDefinition } from '../../routes/defineRequest';
import { toInjectOptions, type ValidRequest } from '../../routes/ValidRequest';
import type { FuzzTarget } from './createFuzzTarget';
import { listLeaves } from './listLeaves';

/** Every holder may use these. */
const SHARED_ID_FIELDS = ['billerId', 'recipientId'];
/** Ids that are only compared with the caller's own row, so that any other value changes nothing. */
const COMPARED_ID_FIELDS = {
  'POST /payment-requests/:id/reopen': 'transactionId',
};

function getInput({ params, query, body }: ValidRequest) {
  return { params, query, body };
}

/** Gives each id of a request the value that it has in the same request of another holder. */
export async function sendForeignIds(
  { server, sendAsCaller, listOwnedRows }: FuzzTarget,
  { name, prepare }: RequestDefinition,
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
      if (statusCode === 200 && leaf.name !== COMPARED_ID_FIELDS[name]) {
        // A removal succeeds if there is nothing to remove.
        expect(body, leaf.name).toBe('{}');
      }
    }
  }
  await sendAsCaller(request, toInjectOptions(request));

  expect(await listOwnedRows(otherRequest.callerId)).toEqual(expectedRows);
}
