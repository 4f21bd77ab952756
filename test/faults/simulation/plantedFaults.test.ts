import { afterEach, expect, test, vi } from 'vitest';
import { OUTGOING_KINDS } from '../../../server/src/outgoing/kinds';
import { runEpoch } from './runEpoch';

const EPOCH = { seed: 1, operationCount: 1000 };

afterEach(() => vi.restoreAllMocks());

/** Returns a `plantFault` that runs `statement` on each row inserted into `table`. */
function createTriggerFault(table: string, statement: string) {
  return ({ server }) =>
    server.context.pool.query(`
      create function planted_fault() returns trigger language plpgsql
        as $$ begin ${statement}; return new; end $$;
      create trigger planted_fault before insert on ${table}
        for each row execute function planted_fault()`);
}

test('the simulation catches a server that forgets idempotency keys', async () => {
  const plantFault = createTriggerFault(
    'idempotency_keys',
    'if new.response_json is not null then return null; end if',
  );

  await expect(runEpoch({ ...EPOCH, plantFault })).rejects.toThrow(
    'A repeat got another response',
  );
});

test('the simulation catches a balanced exchange that credits a cent too much', async () => {
  const plantFault = createTriggerFault(
    'quotes',
    'new.to_amount = new.to_amount + 0.01',
  );

  await expect(runEpoch({ ...EPOCH, plantFault })).rejects.toThrow(
    'Wallets differ from the model',
  );
});

test('the simulation catches a timeout that is treated as a failure', async () => {
  const { submit } = OUTGOING_KINDS.payout;
  vi.spyOn(OUTGOING_KINDS.payout, 'submit').mockImplementation(
    (context, payment) =>
      submit(context, payment).catch(() => ({
        status: 'failed',
        reason: 'rejected_by_rail',
      })),
  );

  await expect(runEpoch(EPOCH)).rejects.toThrow(
    /Wallets differ from the model|A pending payment did not reach the rail/,
  );
});
