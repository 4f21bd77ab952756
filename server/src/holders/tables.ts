export interface HolderSearchTermRow {
  term: string;
  profileId: string;
  allTerms: string;
}

declare module '../database/tables' {
  interface Tables {
    holderSearchTerms: HolderSearchTermRow;
  }
}
