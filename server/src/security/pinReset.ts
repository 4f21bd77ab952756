import type { CodeChannel } from '@orilla/contract/auth';
import { emptySchema } from '@orilla/contract/common';
import { PIN_RESET_DELAY_HOURS } from '@orilla/contract/pinReset';
import type { Profile } from '@orilla/contract/profile';
import { addHours } from 'date-fns/addHours';
import { assertAccountUnlocked } from '../auth/assertAccountUnlocked';
import { assertContactProof } from '../auth/contactProofs';
import { deleteSessions, disconnectSessions } from '../auth/endSessions';
import type { CodeTarget } from '../auth/oneTimeCodes';
import { hashPin } from '../auth/pinHash';
import { replacePin } from '../auth/replacePin';
import type { Session } from '../auth/Session';
import { requireProfileId } from '../auth/sessionGuards';
import type { ServerContext } from '../context';
import type { Job } from '../jobs/job';
import { withLedger, type Ledger } from '../ledger/withLedger';
import { getProfile } from '../profiles/getProfile';
import { consumeChangeLimit } from './consumeChangeLimit';
import { getLockPageUrl } from './lockCodes';
import { sendSecurityAlert } from './securityAlerts';
import type { EventSubject } from './securityLog';

interface PinResetRequest {
  emailProof: string;
  phoneProof: string;
  newPin: string;
}

export const completePinResetsJob: Job = {
  name: 'complete_pin_resets',
  payloadSchema: emptySchema,
  schedule: '* * * * *',
};

export function getResetCodeTarget(
  session: Session,
  { email, phone }: Profile,
  channel: CodeChannel,
): CodeTarget {
  return {
    purpose: 'reset_pin',
    recipient: channel === 'mail' ? email : phone,
    scope: session.id,
  };
}

/** Returns when the new PIN takes effect. A second request restarts the delay. */
export async function requestPinReset(
  context: ServerContext,
  session: Session,
  { emailProof, phoneProof, newPin }: PinResetRequest,
): Promise<Date> {
  const { database, settings, clock } = context;
  const profileId = requireProfileId(session);
  const profile = await getProfile(database, profileId);
  assertContactProof(
    context,
    getResetCodeTarget(session, profile, 'mail'),
    emailProof,
  );
  assertContactProof(
    context,
    getResetCodeTarget(session, profile, 'sms'),
    phoneProof,
  );
  await consumeChangeLimit(context, session);
  const pinHash = await hashPin(settings, newPin);
  const effectiveAt = addHours(clock.now(), PIN_RESET_DELAY_HOURS);

  await withLedger(context, [profileId], async ledger => {
    await assertAccountUnlocked(ledger.database, profileId);
    await ledger.database
      .insertInto('pinResets')
      .values({ profileId, pinHash, effectiveAt })
      .onConflict(conflict =>
        conflict.column('profileId').doUpdateSet({ pinHash, effectiveAt }),
      )
      .execute();
    await sendSecurityAlert(
      ledger,
      { ...session, profileId },
      {
        kind: 'pin_reset_requested',
        effectiveAt: effectiveAt.toISOString(),
        lockPageUrl: getLockPageUrl(settings),
      },
    );
  });
  return effectiveAt;
}

/** Does nothing if no reset is waiting. */
export async function cancelPinReset(
  ledger: Ledger,
  subject: EventSubject,
): Promise<void> {
  const { numDeletedRows } = await ledger.database
    .deleteFrom('pinResets')
    .where('profileId', '=', subject.profileId)
    .executeTakeFirst();
  if (numDeletedRows > 0n) {
    await sendSecurityAlert(ledger, subject, { kind: 'pin_reset_cancelled' });
  }
}

async function completePinReset(
  context: ServerContext,
  profileId: string,
): Promise<void> {
  const endedSessions = await withLedger(context, [profileId], async ledger => {
    const { database, now } = ledger;
    const reset = await database
      .deleteFrom('pinResets')
      .where('profileId', '=', profileId)
      .where('effectiveAt', '<=', now)
      .returning('pinHash')
      .executeTakeFirst();
    if (!reset) {
      return [];
    }
    await replacePin(database, profileId, reset.pinHash);
    await sendSecurityAlert(
      ledger,
      { profileId },
      { kind: 'pin_reset_completed' },
    );
    return deleteSessions(database, { profileId });
  });
  await disconnectSessions(context, endedSessions);
}

export async function completePinResets(context: ServerContext): Promise<void> {
  const dueResets = await context.database
    .selectFrom('pinResets')
    .select('profileId')
    .where('effectiveAt', '<=', context.clock.now())
    .execute();
  for (const { profileId } of dueResets) {
    await completePinReset(context, profileId);
  }
}
