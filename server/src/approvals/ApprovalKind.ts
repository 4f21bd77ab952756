import type { Ledger } from '../ledger/withLedger';
import type { ApprovalRow } from './tables';

/** An action that needs two staff members. `Payload` is stored as JSON and holds no personal data. */
export interface ApprovalKind<Payload extends object = object> {
  name: string;
  /** The sentence that the second staff member reads. */
  getSummary(payload: Payload): string;
  /** Runs once, with the approval's holder locked. A refusal leaves the approval pending. */
  applyAction(
    ledger: Ledger,
    payload: Payload,
    approval: ApprovalRow,
  ): Promise<void>;
}
