import { toAmountString } from '@orilla/contract/amount';
import { CARD_PROGRAMS } from '@orilla/contract/cardPrograms';
import { cardRoutes, type Card, type CardStatus } from '@orilla/contract/cards';
import { ApiError } from '@orilla/contract/errors';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import { assertHolderLocked } from '../ledger/assertHolderLocked';
import type { Ledger } from '../ledger/withLedger';
import type { CardRow } from './tables';

export function getCardRow(
  database: Database,
  profileId: string,
  cardId: string,
): Promise<CardRow> {
  return database
    .selectFrom('cards')
    .selectAll()
    .where('id', '=', cardId)
    .where('profileId', '=', profileId)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `Card "${cardId}" does not exist`),
    );
}

/** Oldest first, cancelled cards included. */
export function listCardRows(
  database: Database,
  profileId: string,
): Promise<CardRow[]> {
  return database
    .selectFrom('cards')
    .selectAll()
    .where('profileId', '=', profileId)
    .orderBy('id')
    .execute();
}

export async function findCardProfileId(
  database: Database,
  { cardId }: { cardId: string },
): Promise<string | undefined> {
  const card = await database
    .selectFrom('cards')
    .select('profileId')
    .where('id', '=', cardId)
    .executeTakeFirst();
  return card?.profileId;
}

export function publishCardChange({ live }: Ledger, profileId: string): void {
  live.publish(profileId, {
    type: 'changed',
    paths: [cardRoutes.listCards.path],
  });
}

/** Takes a `Ledger`, so that no concurrent authorization is decided on the old row. */
export async function updateCardRow(
  ledger: Ledger,
  card: CardRow,
  changes: Partial<CardRow>,
): Promise<CardRow> {
  assertHolderLocked(ledger, card.profileId);
  publishCardChange(ledger, card.profileId);
  return ledger.database
    .updateTable('cards')
    .set(changes)
    .where('id', '=', card.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function assertCardStatus(
  { status }: CardRow,
  expectedStatuses: CardStatus[],
): void {
  if (!expectedStatuses.includes(status)) {
    throw new ApiError('conflict', `The card has the status "${status}"`, {
      status,
    });
  }
}

export function assertNotBlocked(card: CardRow): void {
  if (card.isBlocked) {
    throw new ApiError('card_blocked', 'Staff have frozen the card');
  }
}

export async function toCard(
  { database, clock }: ServerContext,
  row: CardRow,
): Promise<Card> {
  const { spentAmount } = await database
    .selectFrom('cardPayments')
    .select(({ fn }) => fn.sum<string | null>('spentAmount').as('spentAmount'))
    .where('cardId', '=', row.id)
    .where(
      'createdAt',
      '>=',
      sql<Date>`date_trunc('month', ${clock.now()}::timestamptz, 'UTC')`,
    )
    .executeTakeFirstOrThrow();
  return {
    ...row,
    monthlySpent: toAmountString(
      spentAmount ?? '0',
      CARD_PROGRAMS[row.program].currency,
    ),
    createdAt: row.createdAt.toISOString(),
    shippedAt: row.shippedAt?.toISOString() ?? null,
  };
}
