import type { ReactElement } from 'react';
import ActionButton, {
  type ActionButtonProps,
} from '../components/ActionButton';

/** An `ActionButton` whose action takes effect when a second staff member approves it. */
export default function RequestApprovalButton<Values>(
  props: Omit<ActionButtonProps<Values>, 'confirmLabel' | 'successMessage'>,
): ReactElement {
  return (
    <ActionButton
      {...props}
      confirmLabel="Request approval"
      successMessage="Sent to a second staff member for approval"
    />
  );
}
