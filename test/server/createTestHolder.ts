import { randomUUID } from 'node:crypto';
import type { KycStatus, Profile } from '@orilla/contract/profile';
import type { FastifyInstance } from 'fastify';
import { createSession } from '../../server/src/auth/createSession';
import type { HolderSession } from '../../server/src/auth/Session';
import type { ServerContext } from '../../server/src/context';
import {
  createProfile,
  type NewProfile,
} from '../../server/src/profiles/createProfile';
import { createRequester, type Requester } from './createRequester';
import { fundWallets, type Balances } from './fundWallets';

export const TEST_PIN = '482915';

export interface TestHolderOptions extends Partial<NewProfile> {
  balances?: Balances;
  kycStatus?: KycStatus;
}

/** An onboarded holder with one session in which the PIN is proved. */
export interface TestHolder {
  profileId: string;
  profile: Profile;
  email: string;
  pin: string;
  token: string;
  refreshToken: string;
  session: HolderSession;
  /** Sends a request with this holder's token. */
  request: Requester;
}

export async function createTestHolder(
  context: ServerContext,
  api: FastifyInstance,
  {
    email = `${randomUUID()}@example.com`,
    pin = TEST_PIN,
    balances = {},
    kycStatus = 'none',
    ...details
  }: TestHolderOptions = {},
): Promise<TestHolder> {
  const profile = await createProfile(context, {
    email,
    pin,
    fullName: 'Ana Ejemplo',
    birthDate: '1990-05-17',
    residenceCountry: 'ES',
    homeCountry: 'AR',
    phone: '+34612345678',
    locale: 'en',
    ...details,
  });
  await context.database
    .updateTable('profiles')
    .set({ kycStatus })
    .where('id', '=', profile.id)
    .execute();
  await fundWallets(context, profile.id, balances);
  const { sessionId, token, refreshToken } = await createSession(context, {
    email,
    isPinProved: true,
  });
  return {
    profileId: profile.id,
    profile: { ...profile, kycStatus },
    email,
    pin,
    token,
    refreshToken,
    session: {
      id: sessionId,
      email,
      profileId: profile.id,
      stage: 'active',
      deviceName: null,
    },
    request: createRequester(api, token),
  };
}
