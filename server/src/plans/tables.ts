import type { Currency } from '@orilla/contract/currency';
import type {
  PlanCurrency,
  PlanItem,
  PlanLine,
  PlanSchedule,
  PlanStopReason,
} from '@orilla/contract/plans';
import type { Generated, JSONColumnType, Selectable } from 'kysely';

export interface PlansTable {
  id: string;
  profileId: string;
  currency: PlanCurrency;
  version: Generated<number>;
  /** With the names that the payees had when the plan was saved. */
  items: JSONColumnType<PlanItem[]>;
  fundingCurrency: Currency;
  costCap: string | null;
  schedule: PlanSchedule | null;
  dueDate: string | null;
  nextActionAt: Date | null;
  retryCount: Generated<number>;
}

export type PlanRow = Selectable<PlansTable>;

interface PlanRunsTable {
  id: string;
  profileId: string;
  planId: string | null;
  planVersion: number;
  dueDate: string | null;
  currency: PlanCurrency;
  fundingCurrency: Currency;
  cost: string;
  lines: JSONColumnType<PlanLine[]>;
  transactionIds: string[];
  stopReason: PlanStopReason | null;
  createdAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    plans: PlansTable;
    planRuns: PlanRunsTable;
  }
}
