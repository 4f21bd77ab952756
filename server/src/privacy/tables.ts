export interface ExportGrantRow {
  sessionId: string;
  expiresAt: Date;
}

export interface SealedRecordRow {
  profileId: string;
  encryptedArchive: Buffer;
  sealedAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    exportGrants: ExportGrantRow;
    sealedRecords: SealedRecordRow;
  }
}
