export interface TrackingLinkRow {
  id: string;
  profileId: string;
  transactionId: string;
  tokenHash: Buffer;
  expiresAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    trackingLinks: TrackingLinkRow;
  }
}
