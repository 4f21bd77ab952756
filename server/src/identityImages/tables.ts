export interface IdentityImagesTable {
  id: string;
  profileId: string;
  encryptedJpeg: Buffer;
  createdAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    identityImages: IdentityImagesTable;
  }
}
