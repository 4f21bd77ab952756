import type { Notice } from '@orilla/contract/notices/inbox';
import type { NoticeRow } from './tables';

export function toNotice(row: NoticeRow): Notice {
  const { id, kind, params, isRead, createdAt } = row;
  return { id, kind, params, isRead, createdAt: createdAt.toISOString() };
}
