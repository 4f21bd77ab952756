import { z } from 'zod';
import type { Random } from '../createRandom';
import { EDGE_VALUES, ORDINARY_VALUES } from './values';

export interface Generator {
  random: Random;
  /** Values of the field `name` that get past a handler's lookups, such as stored ids. */
  listKnownValues(name: string): unknown[];
}

const INVALID_PROBABILITY = 0.04;
const EDGE_PROBABILITY = 0.25;

function generateLeaf(
  { random, listKnownValues }: Generator,
  schema: z.ZodType,
  name: string,
): unknown {
  const sources = [
    random.drawBoolean(EDGE_PROBABILITY) ? EDGE_VALUES : [],
    listKnownValues(name),
    ORDINARY_VALUES,
  ];
  for (const values of sources) {
    const accepted = values.filter(value => schema.safeParse(value).success);
    if (accepted.length > 0) {
      return random.drawItem(accepted);
    }
  }
  return random.drawItem(EDGE_VALUES);
}

/** Most results pass `schema`, so that its edge values reach the handler. Any node may be invalid. */
export function generateValue(
  generator: Generator,
  schema: z.ZodType,
  name = '',
): unknown {
  const { random } = generator;
  const generateChild = (child, childName = name) =>
    generateValue(generator, child, childName);

  if (random.drawBoolean(INVALID_PROBABILITY)) {
    return random.drawItem(EDGE_VALUES);
  }
  if (schema instanceof z.ZodObject) {
    return Object.fromEntries(
      Object.entries(schema.shape).map(([key, child]) => [
        key,
        generateChild(child, key),
      ]),
    );
  }
  if (schema instanceof z.ZodRecord && schema.keyType instanceof z.ZodEnum) {
    return Object.fromEntries(
      schema.keyType.options.map(key => [key, generateChild(schema.valueType)]),
    );
  }
  if (schema instanceof z.ZodArray) {
    return Array.from({ length: random.drawInteger(0, 3) }, () =>
      generateChild(schema.element),
    );
  }
  if (schema instanceof z.ZodUnion) {
    return generateChild(random.drawItem(schema.options));
  }
  if (schema instanceof z.ZodPipe && schema.in instanceof z.ZodObject) {
    return generateChild(schema.in);
  }
  if (schema instanceof z.ZodEnum) {
    // Favouring the known value makes related fields, such as two currencies, agree.
    return random.drawItem([
      ...generator.listKnownValues(name),
      random.drawItem(schema.options),
    ]);
  }
  if (schema instanceof z.ZodLiteral) {
    return random.drawItem([...schema.values]);
  }
  if ('innerType' in schema.def) {
    const absentValue = schema instanceof z.ZodNullable ? null : undefined;
    return random.drawBoolean()
      ? absentValue
      : generateChild(schema.def.innerType);
  }
  return generateLeaf(generator, schema, name);
}
