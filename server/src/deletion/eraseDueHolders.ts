import { emptySchema } from '@orilla/contract/common';
import { disconnectSessions, type EndedSession } from '../auth/endSessions';
import type { ServerContext } from '../context';
import type { Job } from '../jobs/job';
import { withLedger, type Ledger } from '../ledger/withLedger';
import { sendNotice } from '../notices/sendNotice';
import { erasePersonalData } from '../privacy/erasePersonalData';
import { sealIdentityRecord } from '../privacy/sealedRecords';
import { getProfileRow } from '../profiles/getProfile';
import type { MailMessage } from '../rails/mail/MailRail';
import { closeAccount } from './closeAccount';
import { hasMoneyMoved, updateDeletion } from './deletionRecords';
import { renderErasureMail } from './erasureMail';
import { listBlockers } from './listBlockers';

export const eraseDueHoldersJob: Job = {
  name: 'erase_due_holders',
  payloadSchema: emptySchema,
  schedule: '29 * * * *',
};

interface Erasure {
  endedSessions: EndedSession[];
  mail: MailMessage;
}

/** Returns undefined if the request was withdrawn meanwhile, or is blocked again. */
async function eraseIfDue(
  ledger: Ledger,
  profileId: string,
): Promise<Erasure | undefined> {
  const { database, now } = ledger;
  const profile = await getProfileRow(database, profileId);
  if (!profile.erasureDueAt || profile.erasureDueAt > now) {
    return undefined;
  }
  if ((await listBlockers(ledger, profileId)).length > 0) {
    await updateDeletion(ledger, profileId, { erasureDueAt: null });
    await sendNotice(ledger, profileId, { kind: 'deletion_stopped' });
    return undefined;
  }

  // The holder may have signed in during the grace period, and ordered a card or an IBAN.
  const endedSessions = await closeAccount(ledger, profileId);
  const isSealed = await hasMoneyMoved(database, profileId);
  if (isSealed) {
    await sealIdentityRecord(ledger, profileId);
  }
  await erasePersonalData(database, profileId);
  await updateDeletion(ledger, profileId, {
    erasureDueAt: null,
    erasedAt: now,
  });
  return { endedSessions, mail: renderErasureMail(profile, isSealed) };
}

async function eraseHolder(
  context: ServerContext,
  profileId: string,
): Promise<void> {
  const erasure = await withLedger(context, [profileId], ledger =>
    eraseIfDue(ledger, profileId),
  );
  if (!erasure) {
    return;
  }
  await disconnectSessions(context, erasure.endedSessions);
  // No retry and no error message: a job would store the address, and a gateway's error can quote it.
  await context.rails.mail
    .sendMail(erasure.mail)
    .catch(() =>
      context.logger.warn({ profileId }, 'Failed to mail an erased holder'),
    );
}

export async function eraseDueHolders(context: ServerContext): Promise<void> {
  const profiles = await context.database
    .selectFrom('profiles')
    .select('id')
    .where('erasureDueAt', '<=', context.clock.now())
    .execute();
  for (const { id: profileId } of profiles) {
    try {
      await eraseHolder(context, profileId);
    } catch (error) {
      // The holder stays due for the next run, and does not block the others.
      context.logger.error(
        { err: error, profileId },
        'Failed to erase a holder',
      );
    }
  }
}
