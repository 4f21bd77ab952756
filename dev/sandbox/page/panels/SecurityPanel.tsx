import { PIN_RESET_DELAY_HOURS } from '@orilla/contract/pinReset';
import { RECOVERY_DELAY_HOURS } from '@orilla/contract/recovery';
import type { ReactElement } from 'react';
import { securityCalls } from '../../security/contract';
import ErrorNotice from '../components/ErrorNotice';
import Panel from '../components/Panel';
import SuccessNotice from '../components/SuccessNotice';
import { useSandboxMutation } from '../sandboxQueries';

export default function SecurityPanel(): ReactElement {
  const skip = useSandboxMutation(securityCalls.skipDelays);

  return (
    <Panel title="Security delays" icon="clock-fast">
      <p className="muted">
        A PIN reset waits {PIN_RESET_DELAY_HOURS} hours, and an approved
        recovery {RECOVERY_DELAY_HOURS}. A confirmed deletion waits for its
        grace period.
      </p>
      <button type="button" onClick={() => skip.mutate({})}>
        Skip the wait
      </button>
      <ErrorNotice error={skip.error} />
      <SuccessNotice mutation={skip}>
        Every wait in progress is over.
      </SuccessNotice>
    </Panel>
  );
}
