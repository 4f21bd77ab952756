import type { ReactElement } from 'react';
import { Confirm } from 'react-admin';
import { useBlocker } from 'react-router-dom';

interface DiscardGuardProps {
  isDirty: boolean;
}

/** Asks before a link discards an unsent reply. */
export default function DiscardGuard({
  isDirty,
}: DiscardGuardProps): ReactElement {
  const blocker = useBlocker(isDirty);

  return (
    <Confirm
      isOpen={blocker.state === 'blocked'}
      title="Discard your reply?"
      content="It hasn’t been sent."
      confirm="Discard"
      cancel="Keep writing"
      onConfirm={() => blocker.proceed?.()}
      onClose={() => blocker.reset?.()}
    />
  );
}
