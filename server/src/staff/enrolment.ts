import { ApiError } from '@orilla/contract/errors';
import { CONSOLE_PATH, type Enrolment } from '@orilla/contract/staff/auth';
import {
  ENROLMENT_LIFETIME_HOURS,
  type Invitation,
  type NewStaffMember,
} from '@orilla/contract/staff/members';
import { addHours } from 'date-fns/addHours';
import { toDataURL } from 'qrcode';
import { uuidv7 } from 'uuidv7';
import { recordAudit, type Actor } from '../audit/recordAudit';
import { generateSecret, hashSecret } from '../auth/secrets';
import type { ServerContext } from '../context';
import type { TransactionContext } from '../database/withTransaction';
import { lockMember, toStaffMember, updateMember } from './memberRecords';
import { computeSponsorIds } from './sponsors';
import { endStaffSessions } from './staffSessions';
import type { StaffMemberRow } from './tables';
import { generateEncryptedTotpSecret, getTotp } from './totp';

type EnrolmentColumns = Pick<
  StaffMemberRow,
  | 'encryptedTotpSecret'
  | 'lastTotpStep'
  | 'totpFailureCount'
  | 'enrolmentTokenHash'
  | 'enrolmentExpiresAt'
>;

function buildEnrolmentColumns(
  { settings, clock }: TransactionContext,
  staffId: string,
  token: string,
): EnrolmentColumns {
  return {
    encryptedTotpSecret: generateEncryptedTotpSecret(settings, staffId),
    lastTotpStep: 0,
    totpFailureCount: 0,
    enrolmentTokenHash: hashSecret(token),
    enrolmentExpiresAt: addHours(clock.now(), ENROLMENT_LIFETIME_HOURS),
  };
}

/** The link is never e-mailed: the mailbox would then hold both factors. */
function toInvitation(row: StaffMemberRow, token: string): Invitation {
  return {
    member: toStaffMember(row),
    enrolmentPath: `${CONSOLE_PATH}/#/enrol/${token}`,
  };
}

export async function inviteMember(
  transaction: TransactionContext,
  actor: Actor,
  details: NewStaffMember,
): Promise<Invitation> {
  const id = uuidv7();
  const token = generateSecret();
  const row = await transaction.database
    .insertInto('staffMembers')
    .values({
      id,
      ...details,
      ...buildEnrolmentColumns(transaction, id, token),
      sponsorIds: await computeSponsorIds(transaction.database, actor),
    })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(
      () => new ApiError('conflict', 'A staff member already has this address'),
    );
  await recordAudit(transaction, actor, {
    action: `${details.role}_invited`,
    targetId: id,
  });
  return toInvitation(row, token);
}

export async function resetAuthenticator(
  transaction: TransactionContext,
  actor: Actor,
  staffId: string,
): Promise<Invitation> {
  const { database } = transaction;
  const token = generateSecret();
  const { sponsorIds } = await lockMember(database, staffId);
  const row = await updateMember(database, staffId, {
    ...buildEnrolmentColumns(transaction, staffId, token),
    sponsorIds: await computeSponsorIds(database, actor, sponsorIds),
  });
  await endStaffSessions(database, { staffId });
  await recordAudit(transaction, actor, {
    action: 'authenticator_reset',
    targetId: staffId,
  });
  return toInvitation(row, token);
}

export async function getEnrolment(
  { database, settings, clock }: ServerContext,
  token: string,
): Promise<Enrolment> {
  const member = await database
    .selectFrom('staffMembers')
    .selectAll()
    .where('enrolmentTokenHash', '=', hashSecret(token))
    .where('enrolmentExpiresAt', '>', clock.now())
    .where('isDisabled', '=', false)
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(
          'not_found',
          'This link has expired or was already used. Ask an admin for a new one',
        ),
    );
  const totp = getTotp(settings, member);
  return {
    email: member.email,
    secret: totp.secret.base32,
    qrCodeDataUrl: await toDataURL(totp.toString(), { scale: 5 }),
  };
}
