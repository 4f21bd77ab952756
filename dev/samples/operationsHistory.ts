import type { Currency } from '@orilla/contract/currency';
import {
  RAIL_CURRENCIES,
  railNameSchema,
} from '@orilla/contract/staff/reconciliation';
import { bookOwnFunds } from '../../server/src/corrections/correctionApprovals';
import { withLedger } from '../../server/src/ledger/withLedger';
import { reconcileRails } from '../../server/src/reconciliation/reconcileRails';
import { recordMovement } from '../sandbox/balances/railMovements';
import type { SampleAction, SampleHistory } from './SampleEvent';

const FUNDING_AMOUNTS: Record<Currency, string> = {
  EUR: '25000',
  ARS: '20000000',
  PEN: '50000',
  USDT: '15000',
  USDC: '15000',
};

/** Puts the operator's own money on every rail, which is what pays out exchanged amounts. */
const fundRails: SampleAction = async ({ server }) => {
  for (const rail of railNameSchema.options) {
    for (const currency of RAIL_CURRENCIES[rail]) {
      const funding = { rail, currency, amount: FUNDING_AMOUNTS[currency] };
      await recordMovement(server.database, {
        ...funding,
        key: `funding:${currency}`,
      });
      await withLedger(server, [], ledger => bookOwnFunds(ledger, funding));
    }
  }
};

const reconcile: SampleAction = ({ server }) => reconcileRails(server);

export const OPERATIONS_HISTORY: SampleHistory = {
  lucia: [
    [90, fundRails],
    [3, reconcile],
    [2, reconcile],
    [1, reconcile],
  ],
};
