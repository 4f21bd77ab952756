import path from 'node:path';

/** Resolves a path against `server/`, the parent of both `src/` and `dist/`. */
export function resolveServerPath(relativePath: string): string {
  return path.resolve(import.meta.dirname, '..', relativePath);
}
