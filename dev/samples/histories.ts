import { BANK_HISTORY } from './bankHistory';
import { BILL_HISTORY } from './billHistory';
import { CARD_HISTORY } from './cardHistory';
import { GET_PAID_HISTORY } from './getPaidHistory';
import { MONEY_HISTORY } from './moneyHistory';
import { OPERATIONS_HISTORY } from './operationsHistory';
import { PLAN_HISTORY } from './planHistory';
import type { SampleHistory } from './SampleEvent';
import { SUPPORT_HISTORY } from './supportHistory';

/** The accounts are created this many days ago, before every event. */
export const HISTORY_DAYS = 100;

export const SAMPLE_HISTORIES: SampleHistory[] = [
  MONEY_HISTORY,
  BILL_HISTORY,
  SUPPORT_HISTORY,
  CARD_HISTORY,
  BANK_HISTORY,
  GET_PAID_HISTORY,
  OPERATIONS_HISTORY,
  PLAN_HISTORY,
];
