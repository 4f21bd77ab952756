import type { Plan, PlanTerms } from '@orilla/contract/plans';

/** The terms that are being edited, with the items' names. */
export type PlanDraft = Pick<Plan, keyof PlanTerms>;
