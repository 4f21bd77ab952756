export interface DatabaseEpochRow {
  fingerprint: string;
  startedAt: Date;
  resumedAt: Date | null;
}

declare module '../database/tables' {
  interface Tables {
    databaseEpochs: DatabaseEpochRow;
  }
}
