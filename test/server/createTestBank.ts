import { randomUUID } from 'node:crypto';
import { vi, type Mock } from 'vitest';
import type {
  BankServer,
  BankSession,
} from '../../server/src/rails/sepa/BankServer';

/** A bank's file server in memory. */
export interface TestBank extends BankServer {
  upload: Mock<BankSession['upload']>;
  rename: Mock<BankSession['rename']>;
  /** The text of each file that has been given its final name. */
  receivedFiles: string[];
  publishFile(content: Buffer, name?: string): void;
}

export function createTestBank(): TestBank {
  const uploads = new Map<string, Buffer>();
  const publishedFiles = new Map<string, Buffer>();
  const receivedFiles: string[] = [];
  const upload = vi.fn<BankSession['upload']>(async (name, content) => {
    uploads.set(name, content);
  });
  const rename = vi.fn<BankSession['rename']>(async oldName => {
    receivedFiles.push(uploads.get(oldName)!.toString());
  });
  return {
    upload,
    rename,
    receivedFiles,
    publishFile: (content, name = `${randomUUID()}.xml`) =>
      publishedFiles.set(name, content),
    withSession: operation =>
      operation({
        upload,
        rename,
        listFiles: async () =>
          [...publishedFiles].map(([name, content]) => ({
            name,
            size: content.length,
            modifyTime: 0,
          })),
        download: async name => publishedFiles.get(name)!,
      }),
  };
}
