import type { Iban } from '@orilla/contract/iban';

export interface IbansTable extends Omit<Iban, 'createdAt'> {
  /** Where the holder was when they requested it. */
  locationCountry: string;
  createdAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    ibans: IbansTable;
  }
}
