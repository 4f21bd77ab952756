import { CARD_PROGRAMS } from '@orilla/contract/cardPrograms';
import { ApiError } from '@orilla/contract/errors';
import type {
  AmountMessage,
  PurchaseEventKind,
  PurchaseMessage,
} from '@orilla/contract/partner/cards';
import { postRows } from '../ledger/posting';
import type { Ledger } from '../ledger/withLedger';
import { sendDebtNotice } from '../notices/moneyNotices';
import { sendNotice } from '../notices/sendNotice';
import {
  buildDecline,
  buildPurchase,
  buildRefund,
  type PaymentPlan,
} from './buildPayment';
import { getCardState, type CardState } from './cardState';
import { findDeclineReason } from './findDeclineReason';
import {
  buildEventRow,
  findPurchase,
  listPurchaseEvents,
  type PaymentRecord,
} from './paymentRecords';
import { getCurrentPair, getPinnedPair } from './pricing';
import {
  isPurchaseClosed,
  REQUEST_KINDS,
  summarizePurchase,
} from './summarizePurchase';
import type { CardEventRow } from './tables';
import { updatePurchase } from './updatePurchase';

/** What is stored of a purchase before a new event. */
interface PurchaseHistory {
  events: CardEventRow[];
  purchase: PaymentRecord | undefined;
}

function assertBillingCurrency(
  { card }: CardState,
  { billingCurrency }: AmountMessage,
): void {
  const { currency } = CARD_PROGRAMS[card.program];
  if (billingCurrency !== currency) {
    throw new ApiError(
      'currency_mismatch',
      `${card.program} bills in ${currency}, not in ${billingCurrency}`,
    );
  }
}

async function postPayment(
  ledger: Ledger,
  profileId: string,
  { posting, notice }: PaymentPlan,
): Promise<void> {
  await postRows(ledger, posting);
  await sendNotice(ledger, profileId, notice);
}

/** Returns why the event is declined, or null once it has taken effect. */
async function applyAmountEvent(
  ledger: Ledger,
  event: CardEventRow,
  message: AmountMessage,
  { events, purchase }: PurchaseHistory,
): Promise<CardEventRow['declineReason']> {
  const { kind, profileId } = event;
  const state = await getCardState(ledger, message);
  assertBillingCurrency(state, message);
  const walletCurrency =
    purchase?.transaction.currency ?? state.card.fundingCurrency;
  const pinnedPair =
    purchase && kind !== 'refund'
      ? getPinnedPair(purchase.payment, walletCurrency)
      : undefined;
  const origin = {
    account: state.account,
    pair: pinnedPair ?? getCurrentPair(state, walletCurrency),
    message,
    now: ledger.now,
  };

  if (kind === 'refund') {
    await postPayment(ledger, profileId, buildRefund(origin));
    return null;
  }
  if (REQUEST_KINDS.includes(kind)) {
    if (isPurchaseClosed(events)) {
      return 'purchase_closed';
    }
    const reason = findDeclineReason(ledger, state, message, pinnedPair);
    if (reason) {
      await postPayment(ledger, profileId, buildDecline(origin, reason));
      return reason;
    }
  }

  const summary = summarizePurchase([...events, event]);
  if (summary && purchase) {
    await updatePurchase(ledger, purchase, summary);
  } else if (summary) {
    await postPayment(ledger, profileId, buildPurchase(origin, summary));
  }
  if (kind === 'clearing') {
    await sendDebtNotice(ledger, { profileId, currency: walletCurrency });
  }
  return null;
}

/** Applies a network message once, and returns its stored event with the first decision. */
export async function applyPurchaseEvent(
  ledger: Ledger,
  profileId: string,
  kind: PurchaseEventKind,
  message: PurchaseMessage | AmountMessage,
): Promise<CardEventRow> {
  const events = await listPurchaseEvents(ledger.database, message);
  const storedEvent = events.find(
    candidate => candidate.kind === kind && candidate.id === message.id,
  );
  if (storedEvent) {
    return storedEvent;
  }

  const purchase =
    events.length > 0
      ? await findPurchase(ledger.database, message)
      : undefined;
  const event = buildEventRow(kind, message, {
    profileId,
    receivedAt: ledger.now,
  });
  if ('billingAmount' in message) {
    event.declineReason = await applyAmountEvent(ledger, event, message, {
      events,
      purchase,
    });
  } else {
    const summary = summarizePurchase([...events, event]);
    if (summary && purchase) {
      await updatePurchase(ledger, purchase, summary);
    }
  }
  await postRows(ledger, { cardEvents: [event] });
  return event;
}
