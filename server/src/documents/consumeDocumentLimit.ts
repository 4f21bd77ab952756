import { secondsInHour } from 'date-fns/constants';
import { consumeRateLimit } from '../auth/consumeRateLimit';
import type { ServerContext } from '../context';

const DOCUMENTS_PER_HOUR = 120;

export function consumeDocumentLimit(
  context: ServerContext,
  profileId: string,
): Promise<void> {
  return consumeRateLimit(context, {
    name: 'documents per holder',
    subject: profileId,
    maxCount: DOCUMENTS_PER_HOUR,
    windowSeconds: secondsInHour,
  });
}
