import type { CardDetails, CardPin } from '@orilla/contract/cards';
import type {
  CardIssueRequest,
  IssuedCard,
} from '@orilla/contract/partner/cards';

/** The card processor. Every call is safe to repeat. */
export interface CardRail {
  issueCard(request: CardIssueRequest): Promise<IssuedCard>;
  cancelCard(cardId: string): Promise<unknown>;
  /** The results of `getDetails` and `getPin` must never be stored or logged. */
  getDetails(cardId: string): Promise<CardDetails>;
  getPin(cardId: string): Promise<CardPin>;
}
