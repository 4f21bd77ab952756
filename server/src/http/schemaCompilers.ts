import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify';
import {
  ResponseSerializationError,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { z } from 'zod';

const compiledSchemas = new WeakMap<z.ZodType, z.ZodType>();

/** Compiles a schema on its first use, since most of the routes of a process stay unused. */
function getCompiledSchema(schema: z.ZodType): z.ZodType {
  let compiledSchema = compiledSchemas.get(schema);
  if (!compiledSchema) {
    compiledSchema = z.compile(schema);
    compiledSchemas.set(schema, compiledSchema);
  }
  return compiledSchema;
}

export const compileValidator: FastifySchemaCompiler<z.ZodType> = route => {
  let validate: ReturnType<typeof validatorCompiler> | undefined;
  return data => {
    validate ??= validatorCompiler({
      ...route,
      schema: getCompiledSchema(route.schema),
    });
    return validate(data);
  };
};

/** Parses the response, where the library's serializer encodes it: only parsing can be compiled. */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> =
  ({ schema, method, url }) =>
  response => {
    const { data, error } = getCompiledSchema(schema).safeParse(response);
    if (error) {
      throw new ResponseSerializationError(method, url, { cause: error });
    }
    return JSON.stringify(data);
  };
