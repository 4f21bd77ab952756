export interface HolderSearchTermRow {
  /** The initial of a term of the holder that sorts before `term`, or empty. */
  pairedInitial: string;
  term: string;
  profileId: string;
  allTerms: string;
}

declare module '../database/tables' {
  interface Tables {
    holderSearchTerms: HolderSearchTermRow;
  }
}
