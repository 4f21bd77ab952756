import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify';
import {
  ResponseSerializationError,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { z } from 'zod';

/** `z.compile` generates a parser for valid input, and leaves the errors to the original schema. */
export const compileValidator: FastifySchemaCompiler<z.ZodType> = route =>
  validatorCompiler({ ...route, schema: z.compile(route.schema) });

/** Parses the response, where the library's serializer encodes it: only parsing can be compiled. */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({
  schema,
  method,
  url,
}) => {
  const compiledSchema = z.compile(schema);
  return response => {
    const { data, error } = compiledSchema.safeParse(response);
    if (error) {
      throw new ResponseSerializationError(method, url, { cause: error });
    }
    return JSON.stringify(data);
  };
};
