import { inspect } from 'node:util';
import Fastify from 'fastify';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { createInbox } from '../../../../dev/sandbox/messages/createInbox';
import { describeSmsRail } from '../../../../test/server/describeSmsRail';
import { systemClock } from '../../clock';
import { createKannelSmsRail } from './createKannelSmsRail';

const getStatus = vi.fn(() => 202);
const gateway = Fastify({ forceCloseConnections: true });
gateway.get('/', (request, reply) =>
  reply.status(getStatus(request.query)).send(),
);
const settings = {
  KANNEL_URL: await gateway.listen({ host: '127.0.0.1', port: 0 }),
  KANNEL_USERNAME: 'orilla',
  KANNEL_PASSWORD: 'gateway-password',
  SMS_FROM: 'Orilla',
  SMS_COUNTRIES: 'es, AR',
};
const rail = createKannelSmsRail(settings);
afterAll(() => gateway.close());
beforeEach(() => {
  getStatus.mockReset();
});

const inbox = createInbox(systemClock);
describeSmsRail('The sandbox inbox', {
  rail: inbox,
  listTexts: to => inbox.listMessages(to).map(message => message.text),
});

test('refuses a country outside the list without calling the gateway', async () => {
  await expect(rail.sendSms('+51912345678', 'Hola')).rejects.toMatchObject({
    code: 'phone_country_unsupported',
  });
  expect(getStatus).not.toHaveBeenCalled();
});

test.each([
  ['Your code is 123456.', '0'],
  ['Tu código es 123456.', '2'],
])('sends "%s" with coding %s', async (text, coding) => {
  await rail.sendSms('+34612345678', text);
  expect(getStatus.mock.lastCall[0]).toMatchObject({
    to: '+34612345678',
    text,
    coding,
  });
});

test('reports a refusal without the password or the text', async () => {
  getStatus.mockReturnValue(403);
  const error = await rail
    .sendSms('+34612345678', 'secret-code')
    .catch(reason => reason);
  expect(error.message).toContain('403');
  expect(inspect(error)).not.toMatch(/gateway-password|secret-code/);
});

test.each([
  ['incomplete settings', { SMS_COUNTRIES: undefined }, 'SMS_COUNTRIES'],
  [
    'plain HTTP off loopback',
    { KANNEL_URL: 'http://gateway.example' },
    'https',
  ],
])('does not start with %s', (_name, changes, expectedMessage) => {
  expect(() => createKannelSmsRail({ ...settings, ...changes })).toThrow(
    expectedMessage,
  );
});
