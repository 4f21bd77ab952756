/** The operator's euro account, which receives the deposits of holders without an IBAN. */
export interface CollectionAccount {
  holderName: string;
  iban: string;
  bic: string;
}
