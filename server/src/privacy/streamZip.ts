import { Zip, ZipDeflate } from 'fflate';

export interface ZipEntry {
  path: string;
  content: AsyncIterable<string> | Iterable<string | Uint8Array>;
}

/** Compresses each part as it is read, so memory holds one part however large an entry is. */
export async function* streamZip(
  entries: AsyncIterable<ZipEntry>,
): AsyncGenerator<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
  });
  for await (const { path, content } of entries) {
    const file = new ZipDeflate(path);
    zip.add(file);
    for await (const part of content) {
      file.push(Buffer.from(part));
      yield* chunks.splice(0);
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* chunks;
}
