import type { CodeDelivery } from '@orilla/contract/auth';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { verifyCode, type CodeTarget } from './oneTimeCodes';
import { sendCode, type CodeRequest } from './sendCode';
import { updateSession } from './updateSession';

interface SessionPhone {
  sessionId: string;
  phone: string;
}

function toCodeTarget({ sessionId, phone }: SessionPhone): CodeTarget {
  return { purpose: 'verify_phone', recipient: phone, scope: sessionId };
}

export function sendPhoneCode(
  context: ServerContext,
  request: SessionPhone & Pick<CodeRequest, 'locale' | 'callerAddress'>,
): Promise<CodeDelivery> {
  const { locale, callerAddress } = request;
  return sendCode(context, {
    ...toCodeTarget(request),
    channel: 'sms',
    locale,
    callerAddress,
  });
}

/** Records on the session that it has access to the phone. */
export async function verifyPhoneCode(
  context: ServerContext,
  request: SessionPhone & { code: string },
): Promise<void> {
  await verifyCode(context, toCodeTarget(request), request.code);
  await updateSession(context.database, request.sessionId, {
    verifiedPhone: request.phone,
  });
}

export async function getVerifiedPhone(
  database: Database,
  sessionId: string,
): Promise<string | null> {
  const session = await database
    .selectFrom('sessions')
    .select('verifiedPhone')
    .where('id', '=', sessionId)
    .executeTakeFirst();
  return session?.verifiedPhone ?? null;
}
