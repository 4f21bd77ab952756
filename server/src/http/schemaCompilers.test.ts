import { expect, test } from 'vitest';
import { z } from 'zod';
import { compileSerializer, compileValidator } from './schemaCompilers';

const route = {
  method: 'GET',
  url: '/example',
  schema: z.object({ name: z.string().trim() }),
};

test('a response loses the fields that its schema does not list', () => {
  expect(compileSerializer(route)({ name: 'Ana', pinHash: 'secret' })).toBe(
    '{"name":"Ana"}',
  );
});

test('a response that does not match its schema is not sent', () => {
  expect(() => compileSerializer(route)({ name: 1 })).toThrow(/schema/);
});

test('valid input is normalised', () => {
  expect(compileValidator(route)({ name: ' Ana ' })).toEqual({
    value: { name: 'Ana' },
  });
});

test('invalid input is reported with its path', () => {
  expect(compileValidator(route)({ name: 1 })).toMatchObject({
    error: [{ instancePath: '/name' }],
  });
});
