let lastResult = { epochMs: NaN, isoString: '' };

/** `time.toISOString()`, which is slow, remembered: one posting writes the same time many times. */
export function toIsoString(time: Date): string {
  const epochMs = time.getTime();
  if (epochMs !== lastResult.epochMs) {
    lastResult = { epochMs, isoString: time.toISOString() };
  }
  return lastResult.isoString;
}
