import type { ReactElement } from 'react';
import { usePendingChanges } from '../../hooks/security/usePendingChanges';
import PendingChangeNotice from './PendingChangeNotice';

export default function PendingChangeNotices(): ReactElement {
  const { pinResetAt, recoveryAt } = usePendingChanges();

  return (
    <>
      {!!recoveryAt && (
        <PendingChangeNotice kind="recovery" effectiveAt={recoveryAt} />
      )}
      {!!pinResetAt && (
        <PendingChangeNotice kind="pinReset" effectiveAt={pinResetAt} />
      )}
    </>
  );
}
