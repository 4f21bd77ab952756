import type { ReactElement } from 'react';
import {
  payoutCalls,
  type PayoutScenario,
  type PayoutSummary,
  type SettledStatus,
} from '../../payouts/contract';
import ErrorNotice from '../components/ErrorNotice';
import Panel from '../components/Panel';
import PillSwitch from '../components/PillSwitch';
import { formatAmount } from '../formatAmount';
import { useSandboxMutation, useSandboxQuery } from '../sandboxQueries';

const SCENARIO_OPTIONS: { value: PayoutScenario; label: string }[] = [
  { value: 'complete', label: 'Arrives' },
  { value: 'fail', label: 'Fails' },
  { value: 'delay', label: 'Waits' },
  { value: 'return', label: 'Returns' },
];

interface StatusView {
  label: string;
  tone: 'warning' | 'success' | 'error';
  actions: { label: string; status: SettledStatus }[];
}

const STATUS_VIEWS: Record<PayoutSummary['status'], StatusView> = {
  pending: {
    label: 'Pending',
    tone: 'warning',
    actions: [
      { label: 'Complete', status: 'completed' },
      { label: 'Fail', status: 'failed' },
    ],
  },
  completed: {
    label: 'Completed',
    tone: 'success',
    actions: [{ label: 'Return', status: 'reversed' }],
  },
  failed: { label: 'Failed', tone: 'error', actions: [] },
  reversed: { label: 'Returned', tone: 'error', actions: [] },
};

interface PayoutsPanelProps {
  email: string;
}

export default function PayoutsPanel({
  email,
}: PayoutsPanelProps): ReactElement {
  const { data } = useSandboxQuery(payoutCalls.listPayouts, {
    query: { email },
  });
  const nextScenario = useSandboxMutation(payoutCalls.setNextScenario);
  const settlement = useSandboxMutation(payoutCalls.settlePayout);
  const overdue = useSandboxMutation(payoutCalls.makeOverdue);

  return (
    <Panel title="Money leaves" icon="tray-arrow-up" initiallyOpen>
      <PillSwitch
        label="The next payout"
        options={SCENARIO_OPTIONS}
        value={data?.nextScenario ?? 'complete'}
        onChange={scenario =>
          nextScenario.mutate({ body: { email, scenario } })
        }
      />
      <ErrorNotice
        error={nextScenario.error ?? settlement.error ?? overdue.error}
      />
      <ul className="rows">
        {data?.items.map(({ id, amount, currency, payeeName, status }) => (
          <li key={id} className="row payout">
            <div className="grow">
              <strong>{formatAmount(amount, currency)}</strong>
              <p className="muted">
                <span className={`badge ${STATUS_VIEWS[status].tone}`}>
                  {STATUS_VIEWS[status].label}
                </span>{' '}
                {payeeName}
              </p>
            </div>
            {status === 'pending' && (
              <button
                type="button"
                title="Make it overdue, so that it shows under Stuck payments"
                onClick={() => overdue.mutate({ params: { id } })}
              >
                Make overdue
              </button>
            )}
            {STATUS_VIEWS[status].actions.map(action => (
              <button
                key={action.status}
                type="button"
                onClick={() =>
                  settlement.mutate({
                    params: { id },
                    body: { status: action.status },
                  })
                }
              >
                {action.label}
              </button>
            ))}
          </li>
        ))}
      </ul>
    </Panel>
  );
}
