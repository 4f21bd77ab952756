const COMPACT_UUID_PATTERN =
  /^([\da-f]{8})([\da-f]{4})([\da-f]{4})([\da-f]{4})([\da-f]{12})$/;

/** An ISO 20022 identifier holds 35 characters, and a UUID with its dashes has 36. */
export function toIsoIdentifier(uuid: string): string {
  return uuid.replaceAll('-', '');
}

/** Returns undefined for an identifier that `toIsoIdentifier` did not write. */
export function parseIsoIdentifier(identifier = ''): string | undefined {
  return COMPACT_UUID_PATTERN.exec(identifier.toLowerCase())
    ?.slice(1)
    .join('-');
}
