import {
  MAX_ATTENTION_COUNT,
  overviewRoutes,
} from '@orilla/contract/staff/overview';
import { useRouteQuery } from '../api/useRouteQuery';
import type { QueryState } from '../components/QueryView';
import { RESOURCES } from '../resources';

const POLL_INTERVAL_MS = 10_000;

interface AttentionItem {
  resource: string;
  label: string;
  count: number;
}

function toAttentionItems(counts: Record<string, number>): AttentionItem[] {
  return RESOURCES.flatMap(({ name, attentionLabels = {} }) =>
    Object.entries(attentionLabels).map(([counter, label]) => ({
      resource: name,
      label,
      count: counts[counter] ?? 0,
    })),
  ).filter(item => item.count > 0);
}

export function useAttentionItems(): QueryState<AttentionItem[]> {
  const { data, error } = useRouteQuery(
    overviewRoutes.getAttentionCounts,
    {},
    { refetchInterval: POLL_INTERVAL_MS },
  );
  return { data: data && toAttentionItems(data), error };
}

export function formatAttentionCount(count: number): string {
  return count < MAX_ATTENTION_COUNT
    ? String(count)
    : `${MAX_ATTENTION_COUNT - 1}+`;
}
