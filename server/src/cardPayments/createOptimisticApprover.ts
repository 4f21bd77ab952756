import {
  purchaseEvents,
  type AmountMessage,
  type CardDecision,
} from '@orilla/contract/partner/cards';
import type { ServerContext } from '../context';
import { createBatchLoader } from '../database/createBatchLoader';
import { createOptimisticPoster } from '../ledger/createOptimisticPoster';
import { buildNoticeRow } from '../notices/sendNotice';
import { toNotice } from '../notices/toNotice';
import { buildPurchase } from './buildPayment';
import {
  parseCardState,
  SELECT_CARD_STATES,
  type CardLookup,
  type CardStateJson,
} from './cardState';
import { findDeclineReason } from './findDeclineReason';
import { buildEventRow } from './paymentRecords';
import { getCurrentPair } from './pricing';
import { summarizePurchase } from './summarizePurchase';

/** Resolves to undefined, having written nothing, for an event that must be applied under the lock. */
type OptimisticApprover = (event: {
  type: string;
  data: unknown;
}) => Promise<CardDecision | undefined>;

/**
 * Approves the first authorization of a purchase in two statements, each shared with concurrent
 * requests. Declines, repeats, races and all other events are left to `applyPurchaseEvent`.
 */
export function createOptimisticApprover(
  context: ServerContext,
): OptimisticApprover {
  const { pool, settings, clock, live } = context;
  const loadState = createBatchLoader(
    async (lookups: readonly CardLookup[]) => {
      const { rows } = await pool.query<{ state: CardStateJson | null }>({
        name: 'select_card_states',
        text: SELECT_CARD_STATES,
        values: [JSON.stringify(lookups)],
      });
      return rows.map(row => row.state);
    },
  );
  const postIfUnchanged = createOptimisticPoster(
    context,
    'post_card_authorizations',
    ['cardEvents', 'transactions', 'cardPayments', 'notices'],
  );

  async function tryApproval(message: AmountMessage): Promise<boolean> {
    const now = clock.now();
    const stateJson = await loadState({
      cardId: message.cardId,
      purchaseId: message.purchaseId,
      now,
    });
    if (!stateJson || stateJson.isPurchaseKnown) {
      return false;
    }
    const state = parseCardState(stateJson, now);
    const { account } = state;
    const { profileId } = account;
    const pair = getCurrentPair(state);
    const event = buildEventRow('authorization', message, {
      profileId,
      receivedAt: now,
    });
    const summary = summarizePurchase([event]);
    if (
      !summary ||
      message.billingCurrency !== pair.to ||
      findDeclineReason({ settings, now }, state, message)
    ) {
      return false;
    }

    const { posting, notice } = buildPurchase(
      { account, pair, message, now },
      summary,
    );
    const noticeRow = buildNoticeRow(profileId, notice, now);
    const isPosted = await postIfUnchanged({
      account,
      posting: { ...posting, cardEvents: [event], notices: [noticeRow] },
    });
    if (isPosted) {
      live.publish(profileId, { type: 'notice', notice: toNotice(noticeRow) });
    }
    return isPosted;
  }

  return async ({ type, data }) => {
    const { authorization } = purchaseEvents;
    const message =
      type === authorization.type && authorization.data.safeParse(data).data;
    return message && (await tryApproval(message))
      ? { approved: true }
      : undefined;
  };
}
