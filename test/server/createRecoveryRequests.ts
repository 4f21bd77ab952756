import { recoveryRoutes } from '@orilla/contract/recovery';
import type { TestServer } from './createTestServer';
import { createImage } from './identityRequests';
import { generatePhone, NEW_PIN } from './securityRequests';
import { generateEmail } from './signIn';

export function createRecoveryRequests({
  request,
  outbox,
  context,
}: TestServer) {
  async function verifyNewContacts() {
    const email = generateEmail();
    const phone = generatePhone();
    await request(recoveryRoutes.requestEmailCode, { body: { email } });
    const { proof: emailProof } = await request(
      recoveryRoutes.verifyEmailCode,
      {
        body: { email, code: outbox.getLatestCode(email) },
      },
    );
    await request(recoveryRoutes.requestPhoneCode, {
      body: { email, emailProof, phone },
    });
    const { proof: phoneProof } = await request(
      recoveryRoutes.verifyPhoneCode,
      {
        body: { email, phone, code: outbox.getLatestCode(phone) },
      },
    );
    return { email, emailProof, phone, phoneProof };
  }

  async function submitRecovery(
    accountEmail: string,
    contacts: Awaited<ReturnType<typeof verifyNewContacts>>,
  ) {
    const photo = new Blob([await createImage().jpeg().toBuffer()]);
    return request(recoveryRoutes.submitRecovery, {
      body: { accountEmail, ...contacts, newPin: NEW_PIN },
      files: { passport: photo, selfie: photo },
    });
  }

  async function createRecovery(accountEmail: string) {
    const contacts = await verifyNewContacts();
    await submitRecovery(accountEmail, contacts);
    return context.database
      .selectFrom('recoveries')
      .selectAll()
      .where('email', '=', contacts.email)
      .executeTakeFirstOrThrow();
  }

  return { verifyNewContacts, submitRecovery, createRecovery };
}
