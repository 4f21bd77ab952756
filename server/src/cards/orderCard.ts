import type {
  CardControls,
  CardOrder,
  DeliveryAddress,
} from '@orilla/contract/cards';
import { ApiError } from '@orilla/contract/errors';
import { subDays } from 'date-fns/subDays';
import { uuidv7 } from 'uuidv7';
import { getAccount, type Account } from '../ledger/account';
import { postRows } from '../ledger/posting';
import type { Ledger } from '../ledger/withLedger';
import { requireRail } from '../rails/requireRail';
import {
  assertCardStatus,
  listCardRows,
  publishCardChange,
} from './cardRecords';
import { cancelCard } from './cardStatus';
import { getFunding } from './getFunding';
import { listOffers } from './offers';
import { enqueueCardSync } from './syncCard';
import type { CardRow } from './tables';

/** The operator pays for each card and its postage. */
export const MAX_ORDERS_PER_WINDOW = 6;
const ORDER_WINDOW_DAYS = 30;

const DEFAULT_CONTROLS: CardControls = {
  monthlyLimit: null,
  allowsOnline: true,
  allowsCash: true,
  allowsAbroad: true,
};

async function assertOrderAllowed(
  { database, now }: Ledger,
  account: Account,
  { program }: CardOrder,
): Promise<void> {
  const offers = await listOffers(database, account);
  const { unmetConditions = [] } =
    offers.find(offer => offer.program === program) ?? {};
  if (unmetConditions.length > 0) {
    throw new ApiError(
      'card_ineligible',
      `${program} has unmet conditions: ${unmetConditions.join(', ')}`,
      { unmetConditions },
    );
  }

  const cards = await listCardRows(database, account.profileId);
  if (
    cards.some(card => card.program === program && card.status !== 'cancelled')
  ) {
    throw new ApiError(
      'card_exists',
      `The holder already has a card of ${program}`,
    );
  }
  const windowStart = subDays(now, ORDER_WINDOW_DAYS);
  if (
    cards.filter(card => card.createdAt > windowStart).length >=
    MAX_ORDERS_PER_WINDOW
  ) {
    throw new ApiError(
      'card_order_limit_reached',
      `At most ${MAX_ORDERS_PER_WINDOW} cards may be ordered in ${ORDER_WINDOW_DAYS} days`,
    );
  }
}

export async function orderCard(
  ledger: Ledger,
  profileId: string,
  order: CardOrder,
  controls = DEFAULT_CONTROLS,
): Promise<CardRow> {
  requireRail(ledger.rails.cards, 'cards');
  const account = await getAccount(ledger, profileId);
  await assertOrderAllowed(ledger, account, order);

  const card: CardRow = {
    ...controls,
    program: order.program,
    deliveryAddress: order.deliveryAddress,
    ...getFunding(account, order.fundingWalletId),
    id: uuidv7(),
    profileId,
    status: 'ordered',
    isBlocked: false,
    last4: null,
    expiry: null,
    createdAt: ledger.now,
    shippedAt: null,
  };
  await postRows(ledger, { cards: [card] });
  await enqueueCardSync(ledger.database, card);
  publishCardChange(ledger, profileId);
  return card;
}

/** Returns the new card, which keeps the wallet and the controls of `card`. */
export async function replaceCard(
  ledger: Ledger,
  card: CardRow,
  deliveryAddress: DeliveryAddress,
): Promise<CardRow> {
  assertCardStatus(card, ['shipped', 'active', 'frozen']);
  await cancelCard(ledger, card);
  const { profileId, program, fundingWalletId } = card;
  return orderCard(
    ledger,
    profileId,
    { program, fundingWalletId, deliveryAddress },
    card,
  );
}
