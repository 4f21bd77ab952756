import { timingSafeEqual } from 'node:crypto';
import type { ContactProof } from '@orilla/contract/auth';
import { ApiError } from '@orilla/contract/errors';
import { addMinutes } from 'date-fns/addMinutes';
import type { ServerContext } from '../context';
import type { Settings } from '../settings';
import { verifyCode, type CodeTarget } from './oneTimeCodes';
import { computeKeyedHash, hashSecret } from './secrets';

const PROOF_LIFETIME_MINUTES = 60;

function signProof(
  settings: Settings,
  { purpose, recipient, scope = '' }: CodeTarget,
  expiryMs: string,
): string {
  const signature = computeKeyedHash(settings, 'contact-proof', [
    purpose,
    recipient,
    scope,
    expiryMs,
  ]);
  return `${expiryMs}.${signature.toString('base64url')}`;
}

/** For flows that verify several codes before their final request. Nothing is stored. */
export async function exchangeCodeForProof(
  context: ServerContext,
  target: CodeTarget,
  code: string,
): Promise<ContactProof> {
  await verifyCode(context, target, code);
  const expiresAt = addMinutes(context.clock.now(), PROOF_LIFETIME_MINUTES);
  return {
    proof: signProof(context.settings, target, String(expiresAt.getTime())),
  };
}

export function assertContactProof(
  { settings, clock }: Pick<ServerContext, 'settings' | 'clock'>,
  target: CodeTarget,
  proof: string,
): void {
  const [expiryMs = ''] = proof.split('.');
  const isAuthentic = timingSafeEqual(
    hashSecret(proof),
    hashSecret(signProof(settings, target, expiryMs)),
  );
  if (!isAuthentic || Number(expiryMs) <= clock.now().getTime()) {
    throw new ApiError(
      'proof_expired',
      'A contact proof is invalid or has expired',
    );
  }
}
