import { deleteSessions, type EndedSession } from '../auth/endSessions';
import { revokeLetters } from '../balanceLetters/letterRecords';
import { cancelAllCards } from '../cards/cardStatus';
import { closeIban } from '../iban/closeIban';
import type { Ledger } from '../ledger/withLedger';
import { pauseAllPlans } from '../plans/scheduling';
import { revokeAllRequests } from '../paymentRequests/requestStatus';
import { revokeTrackingLinks } from '../tracking/trackingLinks';
import { releaseUsername } from '../usernames/usernameRecords';

/** Pass the result to `disconnectSessions` after the commit. */
export async function closeAccount(
  ledger: Ledger,
  profileId: string,
): Promise<EndedSession[]> {
  await cancelAllCards(ledger, profileId);
  await closeIban(ledger, profileId);
  await releaseUsername(ledger, profileId);
  await revokeAllRequests(ledger, profileId);
  await revokeTrackingLinks(ledger.database, { profileId });
  await revokeLetters(ledger.database, { profileId });
  await pauseAllPlans(ledger, profileId);
  return deleteSessions(ledger.database, { profileId });
}
