import { APPROVAL_LIFETIME_HOURS } from '@orilla/contract/staff/approvals';
import { addHours } from 'date-fns/addHours';
import { uuidv7 } from 'uuidv7';
import { recordAudit } from '../audit/recordAudit';
import type { TransactionContext } from '../database/withTransaction';
import type { StaffSession } from '../staff/StaffSession';
import type { ApprovalKind } from './ApprovalKind';

interface ApprovalRequest<Payload extends object> {
  kind: ApprovalKind<Payload>;
  payload: Payload;
  /** The holder whom the action affects. */
  profileId?: string;
}

/** Returns the id of the pending approval. */
export async function requestApproval<Payload extends object>(
  transaction: TransactionContext,
  session: StaffSession,
  { kind, payload, profileId }: ApprovalRequest<Payload>,
): Promise<string> {
  const id = uuidv7();
  const createdAt = transaction.clock.now();
  await transaction.database
    .insertInto('approvals')
    .values({
      id,
      kind: kind.name,
      payload,
      profileId,
      requesterId: session.staffId,
      createdAt,
      expiresAt: addHours(createdAt, APPROVAL_LIFETIME_HOURS),
    })
    .execute();
  await recordAudit(transaction, session, {
    action: `${kind.name}_requested`,
    profileId,
    targetId: id,
  });
  return id;
}
