import type { Topup } from '@orilla/contract/topups';

interface TopupRow extends Topup {
  id: string;
  profileId: string;
}

declare module '../database/tables' {
  interface Tables {
    topups: TopupRow;
  }
}
