import type { ServerContext } from '../context';

type AttentionCounter = (context: ServerContext) => Promise<number>;

/** A console resource shows a counter by naming its key in `attentionLabels`. */
export const ATTENTION_COUNTERS: Record<string, AttentionCounter> = {};
