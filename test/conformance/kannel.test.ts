import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { unescapeBuffer } from 'node:querystring';
import { afterAll, expect, test } from 'vitest';
import { findFreePorts } from '../../dev/findFreePorts';
import { LOOPBACK_HOST } from '../../dev/ports';
import { generateSecret } from '../../server/src/auth/secrets';
import { createKannelSmsRail } from '../../server/src/rails/sms/createKannelSmsRail';
import { describeSmsRail } from '../server/describeSmsRail';
import { startProcess } from './startProcess';

const MESSAGE_PATTERN = /Got message \d+: <\S+ (\S+) (\S+) (.*)>/g;

const [adminPort, smsboxPort, sendsmsPort, carrierPort] = Object.values(
  await findFreePorts(),
);
const settings = {
  KANNEL_URL: `http://${LOOPBACK_HOST}:${sendsmsPort}/cgi-bin/sendsms`,
  KANNEL_USERNAME: 'orilla',
  KANNEL_PASSWORD: generateSecret(),
  SMS_FROM: 'Orilla',
  SMS_COUNTRIES: ['ES', 'AR', 'PE'],
};

const directory = mkdtempSync(join(tmpdir(), 'orilla-kannel-'));
afterAll(() => rmSync(directory, { recursive: true }));
const configPath = join(directory, 'kannel.conf');
writeFileSync(
  configPath,
  `group = core
admin-port = ${adminPort}
admin-interface = ${LOOPBACK_HOST}
admin-password = ${generateSecret()}
smsbox-port = ${smsboxPort}
smsbox-interface = ${LOOPBACK_HOST}
box-allow-ip = ${LOOPBACK_HOST}
box-deny-ip = *.*.*.*

group = smsc
smsc = fake
port = ${carrierPort}
connect-allow-ip = ${LOOPBACK_HOST}

group = smsbox
bearerbox-host = ${LOOPBACK_HOST}
sendsms-port = ${sendsmsPort}
sendsms-interface = ${LOOPBACK_HOST}

group = sendsms-user
username = ${settings.KANNEL_USERNAME}
password = ${settings.KANNEL_PASSWORD}
`,
);

const bearerbox = await startProcess(
  '/usr/sbin/bearerbox',
  [configPath],
  'Start-up done',
);
afterAll(bearerbox.stop);
const smsbox = await startProcess(
  '/usr/sbin/smsbox',
  [configPath],
  'Connected to bearerbox',
);
afterAll(smsbox.stop);
// With `-m 0`, fakesmsc only receives. It still requires a message argument.
const carrier = await startProcess(
  '/usr/lib/kannel/test/fakesmsc',
  [
    '-H',
    LOOPBACK_HOST,
    '-r',
    String(carrierPort),
    '-m',
    '0',
    '1 2 text unused',
  ],
  'fakesmsc starting',
);
afterAll(carrier.stop);

/** fakesmsc prints UCS-2 as URL-encoded big-endian bytes. */
function decodeText(encoding, payload) {
  return encoding === 'text'
    ? payload
    : new TextDecoder('utf-16be').decode(unescapeBuffer(payload, true));
}

describeSmsRail('The Kannel adapter', {
  rail: createKannelSmsRail(settings),
  listTexts: to =>
    [...carrier.getOutput().matchAll(MESSAGE_PATTERN)]
      .filter(([, recipient]) => recipient === to)
      .map(([, , encoding, payload]) => decodeText(encoding, payload)),
});

test('a wrong password is reported', async () => {
  const rail = createKannelSmsRail({ ...settings, KANNEL_PASSWORD: 'wrong' });
  await expect(rail.sendSms('+34612345678', 'Hello')).rejects.toThrow('403');
});
