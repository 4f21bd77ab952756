import type { RateAlert } from '@orilla/contract/rateAlerts';

export interface RateAlertRow extends RateAlert {
  profileId: string;
}

declare module '../database/tables' {
  interface Tables {
    rateAlerts: RateAlertRow;
  }
}
