import { contactRoutes } from '@orilla/contract/contacts';
import { profileRoutes } from '@orilla/contract/profile';
import { securityRoutes } from '@orilla/contract/security';
import { holderRoutes } from '@orilla/contract/staff/holders';
import { afterAll, describe, expect, test } from 'vitest';
import { createTestServer } from '../../../test/server/createTestServer';
import {
  generatePhone,
  NEW_PIN,
  readMessages,
  signInWithPin,
} from '../../../test/server/securityRequests';
import { generateEmail, signIn } from '../../../test/server/signIn';

const server = await createTestServer();
afterAll(server.close);

const ROUTES = {
  email: {
    request: contactRoutes.requestEmailChange,
    confirm: contactRoutes.confirmEmailChange,
  },
  phone: {
    request: contactRoutes.requestPhoneChange,
    confirm: contactRoutes.confirmPhoneChange,
  },
};

function createHolder() {
  return server.createHolder({ phone: generatePhone() });
}

function requestChange(holder, field, value, pin = holder.pin) {
  return holder.request(ROUTES[field].request, {
    body: { [field]: value, pin },
  });
}

function confirmChange({ request }, field, value) {
  return request(ROUTES[field].confirm, {
    body: { [field]: value, code: server.outbox.getLatestCode(value) },
  });
}

async function changeContact(holder, field, value) {
  await requestChange(holder, field, value);
  return confirmChange(holder, field, value);
}

function changePin(holder, pin = holder.pin) {
  return holder.request(securityRoutes.changePin, {
    body: { pin, newPin: NEW_PIN },
  });
}

describe.each([
  ['email', generateEmail],
  ['phone', generatePhone],
])('a change of %s', (field, generateValue) => {
  test('replaces it', async () => {
    const value = generateValue();

    const profile = await changeContact(await createHolder(), field, value);

    expect(profile[field]).toBe(value);
  });

  test('is told to both old contacts', async () => {
    const holder = await createHolder();

    await changeContact(holder, field, generateValue());

    expect(await readMessages(server, holder.email)).toContain('was changed');
    expect(await readMessages(server, holder.profile.phone)).toContain(
      'was changed',
    );
  });

  test('requires the PIN', async () => {
    await expect(
      requestChange(await createHolder(), field, generateValue(), '000000'),
    ).rejects.toMatchObject({ code: 'pin_invalid' });
  });

  test('cannot be confirmed by a session that did not give the PIN', async () => {
    const holder = await createHolder();
    const otherDevice = await signInWithPin(server, holder.email, holder.pin);
    const value = generateValue();
    await requestChange(holder, field, value);

    await expect(
      confirmChange(otherDevice, field, value),
    ).rejects.toMatchObject({ code: 'code_expired' });
  });

  test('reaches the search of the console', async () => {
    const holder = await createHolder();
    const staff = await server.createStaff();
    const value = generateValue();
    await changeContact(holder, field, value);

    const { items } = await staff.request(holderRoutes.searchHolders, {
      query: { q: value },
    });

    expect(items).toMatchObject([{ id: holder.profileId }]);
  });
});

test('an address in use is refused only after its code is verified', async () => {
  const holder = await createHolder();
  const { email } = await createHolder();

  await requestChange(holder, 'email', email);

  await expect(confirmChange(holder, 'email', email)).rejects.toMatchObject({
    code: 'email_taken',
  });
});

test('a change of e-mail ends sign-ins that proved only the old mailbox', async () => {
  const holder = await createHolder();
  const intruder = await signIn(server, holder.email);

  await changeContact(holder, 'email', generateEmail());

  await expect(
    intruder.request(securityRoutes.getPendingChanges),
  ).rejects.toMatchObject({ code: 'unauthenticated' });
});

describe('a change of PIN', () => {
  test('replaces it', async () => {
    const holder = await createHolder();

    await changePin(holder);

    await signInWithPin(server, holder.email, NEW_PIN);
    await expect(
      signInWithPin(server, holder.email, holder.pin),
    ).rejects.toMatchObject({ code: 'pin_invalid' });
  });

  test('requires the current PIN', async () => {
    await expect(
      changePin(await createHolder(), '000000'),
    ).rejects.toMatchObject({ code: 'pin_invalid' });
  });

  test('ends the other sessions', async () => {
    const holder = await createHolder();
    const otherDevice = await signInWithPin(server, holder.email, holder.pin);

    await changePin(holder);

    await holder.request(profileRoutes.getProfile);
    await expect(
      otherDevice.request(profileRoutes.getProfile),
    ).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});
