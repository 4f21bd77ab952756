import type { CodeChannel, CodeDelivery } from '@orilla/contract/auth';
import type { Profile } from '@orilla/contract/profile';
import { assertAccountUnlocked } from '../auth/assertAccountUnlocked';
import { verifyCode, type CodeTarget } from '../auth/oneTimeCodes';
import { sendCode } from '../auth/sendCode';
import type { HolderSession } from '../auth/Session';
import { verifyPin } from '../auth/verifyPin';
import type { ServerContext } from '../context';
import { withLedger } from '../ledger/withLedger';
import { getProfile } from '../profiles/getProfile';
import { replaceContacts } from '../profiles/replaceContacts';
import { cancelPinReset } from './pinReset';
import { sendSecurityAlert } from './securityAlerts';

interface NewContact {
  field: 'email' | 'phone';
  recipient: string;
}

const CHANNELS: Record<NewContact['field'], CodeChannel> = {
  email: 'mail',
  phone: 'sms',
};

function toCodeTarget(session: HolderSession, recipient: string): CodeTarget {
  return { purpose: 'change_contact', recipient, scope: session.id };
}

export async function requestContactChange(
  context: ServerContext,
  session: HolderSession,
  {
    field,
    recipient,
    pin,
    callerAddress,
  }: NewContact & { pin: string; callerAddress: string },
): Promise<CodeDelivery> {
  await verifyPin(context, session, pin);
  const { locale } = await getProfile(context.database, session.profileId);
  return sendCode(context, {
    ...toCodeTarget(session, recipient),
    channel: CHANNELS[field],
    locale,
    callerAddress,
  });
}

/** A code exists only for a session that gave the PIN together with this recipient. */
export async function confirmContactChange(
  context: ServerContext,
  session: HolderSession,
  { field, recipient, code }: NewContact & { code: string },
): Promise<Profile> {
  const { profileId } = session;
  await verifyCode(context, toCodeTarget(session, recipient), code);
  return withLedger(context, [profileId], async ledger => {
    await assertAccountUnlocked(ledger.database, profileId);
    await cancelPinReset(ledger, session);
    await sendSecurityAlert(ledger, session, { kind: `${field}_changed` });
    return replaceContacts(ledger, profileId, { [field]: recipient });
  });
}
