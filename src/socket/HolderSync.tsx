import { useCrashReportProfile } from '../hooks/account/useCrashReportProfile';
import { useProfileLocaleSync } from '../hooks/account/useProfileLocaleSync';
import type { LiveConnector } from './LiveConnector';
import { useLiveUpdates } from './useLiveUpdates';

interface HolderSyncProps {
  connectLive: LiveConnector;
}

/** Runs an active session's background work without re-rendering the navigator. */
export default function HolderSync({ connectLive }: HolderSyncProps): null {
  useLiveUpdates(connectLive);
  useProfileLocaleSync();
  useCrashReportProfile();
  return null;
}
