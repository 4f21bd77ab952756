import { PARTNER_ENDPOINTS } from '@orilla/contract/partner/endpoints';
import { expect, test } from 'vitest';
import { buildOpenApiDocument } from './buildOpenApiDocument';

const document = buildOpenApiDocument('https://orilla.example');

test('lists every endpoint that the contract declares', () => {
  const modules = import.meta.glob('../../../../contract/src/partner/*.ts', {
    eager: true,
  });
  const declaredIds = Object.values(modules)
    .flatMap(Object.entries)
    .filter(([name]) => name.endsWith('Routes'))
    .flatMap(([, routes]) => Object.keys(routes));
  expect(Object.keys(PARTNER_ENDPOINTS).toSorted()).toEqual(
    declaredIds.toSorted(),
  );
});

test('describes path parameters', () => {
  expect(document.paths['/payouts/{id}'].get).toMatchObject({
    operationId: 'getPayout',
    parameters: [{ name: 'id', in: 'path', required: true }],
  });
});

test('describes an event with its data and its response', () => {
  const { requestBody, responses } =
    document.webhooks['card.authorization'].post;
  expect(
    requestBody.content['application/json'].schema.properties,
  ).toMatchObject({
    type: { const: 'card.authorization' },
    data: { required: expect.arrayContaining(['billingAmount']) },
  });
  expect(JSON.stringify(responses[200])).toContain('insufficient_balance');
});
