import type { RequestDefinition } from '../../routes/defineRequest';
import { createRandom } from '../createRandom';
import { OPTIONS } from '../options';
import type { FuzzTarget } from './createFuzzTarget';
import { createGenerator } from './createGenerator';
import { mutateRequest } from './mutateRequest';

/** A route without parameters has only its headers to vary. */
const MAX_INPUTS_WITHOUT_PARAMETERS = 20;
/** These refusals change nothing, so the valid request would still succeed. */
const HARMLESS_STATUSES = [400, 404, 413, 415];

export async function sendMutations(
  { server, sendAsCaller, listNewestIds }: FuzzTarget,
  { name, schemas, prepare }: RequestDefinition,
) {
  const random = createRandom(`${OPTIONS.seed} ${name}`);
  let request = await prepare(server);
  const storedIds = await listNewestIds();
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
