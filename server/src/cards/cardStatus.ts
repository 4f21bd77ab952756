import type { Ledger } from '../ledger/withLedger';
import { sendNotice } from '../notices/sendNotice';
import {
  assertCardStatus,
  assertNotBlocked,
  listCardRows,
  updateCardRow,
} from './cardRecords';
import { enqueueCardSync } from './syncCard';
import type { CardRow } from './tables';

// Each transition also accepts its target status, so that a request can be repeated.

export function activateCard(ledger: Ledger, card: CardRow): Promise<CardRow> {
  assertCardStatus(card, ['shipped', 'active']);
  return updateCardRow(ledger, card, { status: 'active' });
}

export function freezeCard(ledger: Ledger, card: CardRow): Promise<CardRow> {
  assertCardStatus(card, ['active', 'frozen']);
  return updateCardRow(ledger, card, { status: 'frozen' });
}

export function unfreezeCard(ledger: Ledger, card: CardRow): Promise<CardRow> {
  assertCardStatus(card, ['frozen', 'active']);
  assertNotBlocked(card);
  return updateCardRow(ledger, card, { status: 'active' });
}

async function markCancelled(ledger: Ledger, card: CardRow): Promise<CardRow> {
  if (card.status === 'cancelled') {
    return card;
  }
  await enqueueCardSync(ledger.database, card);
  return updateCardRow(ledger, card, { status: 'cancelled', isBlocked: false });
}

export function cancelCard(ledger: Ledger, card: CardRow): Promise<CardRow> {
  assertNotBlocked(card);
  return markCancelled(ledger, card);
}

/** Either way the card ends up frozen: only its holder unfreezes it. */
export async function setCardBlocked(
  ledger: Ledger,
  card: CardRow,
  isBlocked: boolean,
): Promise<CardRow> {
  assertCardStatus(card, ['active', 'frozen']);
  if (card.isBlocked === isBlocked) {
    return card;
  }
  await sendNotice(ledger, card.profileId, {
    kind: isBlocked ? 'card_blocked' : 'card_unblocked',
    cardId: card.id,
  });
  return updateCardRow(ledger, card, { status: 'frozen', isBlocked });
}

export async function freezeAllCards(
  ledger: Ledger,
  profileId: string,
): Promise<void> {
  const cards = await listCardRows(ledger.database, profileId);
  const activeCards = cards.filter(card => card.status === 'active');
  for (const card of activeCards) {
    await freezeCard(ledger, card);
  }
  if (activeCards.length > 0) {
    await sendNotice(ledger, profileId, { kind: 'cards_frozen' });
  }
}

export async function cancelAllCards(
  ledger: Ledger,
  profileId: string,
): Promise<void> {
  for (const card of await listCardRows(ledger.database, profileId)) {
    await markCancelled(ledger, card);
  }
}
