/** viem's full message quotes the node's URL, which may hold an access key. */
export function describeError(error: unknown): string {
  const { message, shortMessage, details } = error as Error & {
    shortMessage?: string;
    details?: string;
  };
  return shortMessage ? [shortMessage, details].join(' ') : message;
}
