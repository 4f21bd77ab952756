import { uuidv7 } from 'uuidv7';
import { describe, expect, test } from 'vitest';
import type {
  Payout,
  PayoutRail,
} from '../../server/src/rails/payout/PayoutRail';
import { toReference } from '../../server/src/transactions/reference';

/** A payout rail, with control of the system behind it. */
export interface PayoutRailHarness {
  rail: PayoutRail;
  payout: Pick<Payout, 'currency' | 'amount' | 'payee'>;
  /** Makes the far end pay or reject `payout`, and lets the rail learn of it. */
  settle(payout: Payout, status: 'completed' | 'failed'): Promise<void>;
  /** Lets the rail send what it has queued, then counts the far end's orders for `payout`. */
  countOrders(payout: Payout): Promise<number>;
}

/** The contract of `PayoutRail`, which every adapter and stand-in must meet. */
export function describePayoutRail(
  name: string,
  { rail, payout: details, settle, countOrders }: PayoutRailHarness,
): void {
  function buildPayout(): Payout {
    const id = uuidv7();
    return {
      ...details,
      id,
      reference: toReference(id),
      senderName: 'Ana Ejemplo',
    };
  }

  async function submitPayout(): Promise<Payout> {
    const payout = buildPayout();
    await rail.submit(payout);
    return payout;
  }

  describe(`${name} as a payout rail`, () => {
    test('reports an id that was never submitted as unknown', async () => {
      expect(await rail.enquire(uuidv7())).toEqual({ status: 'unknown' });
    });

    test('reports a submitted payout as pending', async () => {
      const { id } = await submitPayout();
      expect(await rail.enquire(id)).toEqual({ status: 'pending' });
    });

    test('sends one order for concurrent submissions', async () => {
      const payout = buildPayout();
      await Promise.all([rail.submit(payout), rail.submit(payout)]);
      expect(await countOrders(payout)).toBe(1);
    });

    test('reports a paid payout as completed', async () => {
      const payout = await submitPayout();
      await settle(payout, 'completed');
      expect(await rail.enquire(payout.id)).toMatchObject({
        status: 'completed',
      });
    });

    test('reports a rejected payout as failed, with a reason', async () => {
      const payout = await submitPayout();
      await settle(payout, 'failed');
      expect(await rail.enquire(payout.id)).toEqual({
        status: 'failed',
        reason: expect.any(String),
      });
    });

    test.each(['completed', 'failed'] as const)(
      'sends no second order when a %s payout is submitted again',
      async status => {
        const payout = await submitPayout();
        await settle(payout, status);
        await rail.submit(payout);
        expect(await countOrders(payout)).toBe(1);
        expect(await rail.enquire(payout.id)).toMatchObject({ status });
      },
    );
  });
}
