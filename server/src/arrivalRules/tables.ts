import type { ArrivalRule } from '@orilla/contract/arrivalRules';

export interface ArrivalRuleRow extends ArrivalRule {
  profileId: string;
}

declare module '../database/tables' {
  interface Tables {
    arrivalRules: ArrivalRuleRow;
  }
}
