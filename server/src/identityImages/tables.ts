export interface IdentityImagesTable {
  id: string;
  profileId: string | null;
  encryptedJpeg: Buffer;
  createdAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    identityImages: IdentityImagesTable;
  }
}
