import { secondsInDay } from 'date-fns/constants';
import { consumeRateLimit } from '../auth/consumeRateLimit';
import type { Session } from '../auth/Session';
import type { ServerContext } from '../context';

const MAX_CHANGES_PER_DAY = 20;

/** Each change sends an SMS. Counted by session, so that an intruder cannot exhaust the holder's. */
export function consumeChangeLimit(
  context: ServerContext,
  session: Session,
): Promise<void> {
  return consumeRateLimit(context, {
    name: 'security changes per session',
    subject: session.id,
    maxCount: MAX_CHANGES_PER_DAY,
    windowSeconds: secondsInDay,
  });
}
