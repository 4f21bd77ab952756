import { issueDeviceSecret } from '../../server/src/auth/deviceSecrets';
import type { TestHolder } from '../server/createTestHolder';
import type { TestServer } from '../server/createTestServer';
import type { Balances } from '../server/fundWallets';
import { generatePhone } from '../server/securityRequests';

export interface VerifiedHolder extends TestHolder {
  /** Hashing a PIN would cost more than the request that it confirms. */
  confirmation: { deviceSecret: string };
}

export async function createVerifiedHolder(
  server: TestServer,
  balances: Balances = { EUR: '5000', ARS: '500000' },
): Promise<VerifiedHolder> {
  const holder = await server.createHolder({
    kycStatus: 'approved',
    phone: generatePhone(),
    balances,
  });
  const deviceSecret = await issueDeviceSecret(
    server.context.database,
    holder.session.id,
  );
  return { ...holder, confirmation: { deviceSecret } };
}
