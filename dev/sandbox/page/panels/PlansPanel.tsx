import type { ReactElement } from 'react';
import { planCalls } from '../../plans/contract';
import ErrorNotice from '../components/ErrorNotice';
import Panel from '../components/Panel';
import { useSandboxMutation } from '../sandboxQueries';

interface PlansPanelProps {
  email: string;
}

export default function PlansPanel({ email }: PlansPanelProps): ReactElement {
  const { mutate, error } = useSandboxMutation(planCalls.advancePlan);

  return (
    <Panel title="Home plan" icon="home-heart">
      <p className="muted">
        Skips the wait for the holder’s next scheduled run.
      </p>
      <button
        type="button"
        onClick={() => mutate({ body: { email, step: 'reminder' } })}
      >
        Send the reminder now
      </button>
      <button
        type="button"
        onClick={() => mutate({ body: { email, step: 'run' } })}
      >
        Run the plan now
      </button>
      <ErrorNotice error={error} />
    </Panel>
  );
}
