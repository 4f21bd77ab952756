import { IDEMPOTENCY_HEADER } from '@orilla/contract/route';
import type { InjectOptions } from 'fastify';
import type { z } from 'zod';
import type { RequestDefinition } from '../../routes/defineRequest';
import { toInjectOptions, type ValidRequest } from '../../routes/ValidRequest';
import { generateValue } from './generateValue';
import { listLeaves } from './listLeaves';
import { mutateText, mutateXml } from './mutations';
import { EDGE_STRINGS, EDGE_VALUES, MALFORMED_BODIES } from './values';

type Mutation = (generator: Generator, request: ValidRequest) => ValidRequest;

const PARTS = ['params', 'query', 'body'] as const;
const HEADER_NAMES = [
  'accept-language',
  'authorization',
  'cookie',
  'range',
  IDEMPOTENCY_HEADER,
];
const RANGES = ['bytes=0-', 'bytes=9999999-', 'bytes=-'];

/** Half of the results pass `schema` if any candidate does, so that they reach the handler. */
function mutateLeaf(
  { random, listKnownValues }: Generator,
  value: unknown,
  schema?: z.ZodType,
) {
  const leaf = random.drawItem(listLeaves(value));
  const candidates = [
    ...EDGE_VALUES,
    ...listKnownValues(leaf.name),
    ...Array.from({ length: 20 }, () => mutateText(random, String(leaf.value))),
  ].map(leaf.replace);
  const accepted = random.drawBoolean()
    ? candidates.filter(candidate => schema?.safeParse(candidate).success)
    : [];
  return random.drawItem(accepted.length > 0 ? accepted : candidates);
}

/** Reaches the optional fields and the alternatives that `value` does not have. */
function regenerateField(
  generator: Generator,
  value: object,
  schema: z.ZodType,
) {
  const fields = Object.entries(generateValue(generator, schema) ?? {});
  const [name, field] = generator.random.drawItem(fields) ?? [];
  return { ...value, [name]: field };
}

function listPartMutations(
  request: ValidRequest,
  part: (typeof PARTS)[number],
  schema?: z.ZodType,
): Mutation[] {
  const mutators = [
    ...(listLeaves(request[part] ?? {}).length > 0
      ? [mutateLeaf, mutateLeaf]
      : []),
    ...(schema
      ? [regenerateField, generator => generateValue(generator, schema)]
      : []),
  ];
  return mutators.map(mutate => generator => ({
    ...request,
    [part]: mutate(generator, request[part], schema),
  }));
}

function mutateHeader({ random }: Generator, request: ValidRequest) {
  const name = random.drawItem(HEADER_NAMES);
  const value = random.drawItem(name === 'range' ? RANGES : EDGE_STRINGS);
  return { ...request, headers: { ...request.headers, [name]: value } };
}

function mutateXmlBody({ random }: Generator, request: ValidRequest) {
  return { ...request, body: mutateXml(random, request.body) };
}

/** Truncates one file, or overwrites one byte of it. */
function mutateFile({ random }: Generator, request: ValidRequest) {
  const [name, file] = random.drawItem(Object.entries(request.files));
  const index = random.drawInteger(0, file.size - 1);
  const tail = random.drawBoolean()
    ? []
    : [
        Uint8Array.of(random.drawItem([0, 1, 0x7f, 0xff])),
        file.slice(index + 1),
      ];
  const mutatedFile = new Blob([file.slice(0, index), ...tail]);
  return { ...request, files: { ...request.files, [name]: mutatedFile } };
}

/** Changes one value, field, part, header or file of a request that would succeed. */
export function mutateRequest(
  generator: Generator,
  request: ValidRequest,
  schemas: RequestDefinition['schemas'],
): InjectOptions {
  const { random } = generator;
  if (request.method !== 'GET' && random.drawBoolean(0.08)) {
    const [contentType, body] = random.drawItem(MALFORMED_BODIES);
    const { headers, ...options } = toInjectOptions(request);
    return {
      ...options,
      headers: { ...headers, 'content-type': contentType },
      body,
    };
  }
  const mutations: Mutation[] = [
    ...PARTS.flatMap(part => listPartMutations(request, part, schemas[part])),
    ...(request.files ? [mutateFile, mutateFile] : []),
    ...(request.bodyFormat === 'xml' ? [mutateXmlBody, mutateXmlBody] : []),
  ];
  const mutate =
    mutations.length === 0 || random.drawBoolean(0.08)
      ? mutateHeader
      : random.drawItem(mutations);
  const mutated = mutate(generator, request);
  const isUnchanged =
    mutated.files === request.files &&
    JSON.stringify(mutated) === JSON.stringify(request);
  return isUnchanged
    ? mutateRequest(generator, request, schemas)
    : toInjectOptions(mutated);
}
