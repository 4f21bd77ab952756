export interface RemoteFile {
  name: string;
  size: number;
  modifyTime: number;
}

/** `upload` and `rename` act in the directory that the bank reads; the others, in the one that it writes. */
export interface BankSession {
  upload(name: string, content: Buffer): Promise<void>;
  rename(oldName: string, newName: string): Promise<void>;
  listFiles(): Promise<RemoteFile[]>;
  download(name: string): Promise<Buffer>;
}

/** The bank's file server. */
export interface BankServer {
  withSession(
    operation: (session: BankSession) => Promise<void>,
  ): Promise<void>;
}
