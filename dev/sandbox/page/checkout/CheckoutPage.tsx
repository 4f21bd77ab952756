import type { ReactElement } from 'react';
import { depositCalls, type CheckoutResult } from '../../deposits/contract';
import ErrorNotice from '../components/ErrorNotice';
import Icon from '../components/Icon';
import { formatAmount } from '../formatAmount';
import { useSandboxMutation, useSandboxQuery } from '../sandboxQueries';

interface CheckoutPageProps {
  id: string;
}

function returnToApp({ returnUrl }: { returnUrl: string }): void {
  if (window.parent === window) {
    window.location.assign(returnUrl);
  } else {
    // Unlike a phone's web view, a page cannot observe its frame's navigation.
    window.parent.postMessage({ type: 'checkout-return', url: returnUrl }, '*');
  }
}

export default function CheckoutPage({ id }: CheckoutPageProps): ReactElement {
  const { data: checkout, error } = useSandboxQuery(depositCalls.getCheckout, {
    params: { id },
  });
  const finish = useSandboxMutation(depositCalls.finishCheckout);

  function finishCheckout(result: CheckoutResult): void {
    finish.mutate(
      { params: { id }, body: { result } },
      { onSuccess: returnToApp },
    );
  }

  return (
    <main className="checkout stack">
      <ErrorNotice error={error ?? finish.error} />
      {checkout && (
        <>
          <div className="checkout-summary stack grow">
            <span className="avatar">
              <Icon name="bank-outline" />
            </span>
            <p className="muted">Deposit for {checkout.holderName}</p>
            <h1>{formatAmount(checkout.amount, checkout.currency)}</h1>
            <span className="badge warning">
              Sandbox checkout · no real money
            </span>
          </div>
          <button
            className="primary"
            disabled={finish.isPending || checkout.result !== null}
            onClick={() => finishCheckout('paid')}
          >
            Pay
          </button>
          <button
            disabled={finish.isPending}
            onClick={() => finishCheckout('cancelled')}
          >
            {checkout.result ? 'Back to Orilla' : 'Cancel'}
          </button>
        </>
      )}
    </main>
  );
}
