import type { Deletion } from '@orilla/contract/deletion';

type DeletionStage = 'unrequested' | 'blocked' | 'ready' | 'scheduled';

export function getDeletionStage(deletion: Deletion): DeletionStage {
  if (!deletion.deletionRequestedAt) {
    return 'unrequested';
  }
  if (deletion.blockers.length > 0) {
    return 'blocked';
  }
  return deletion.erasureDueAt ? 'scheduled' : 'ready';
}
