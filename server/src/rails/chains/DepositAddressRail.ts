export interface DepositAddressRail {
  /** Returns the same canonical address for the same `derivationIndex`. */
  deriveAddress(derivationIndex: number): string;
}
