import { randomUUID } from 'node:crypto';
import { Decimal } from '@orilla/contract/amount';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCardTestServer } from '../../../test/server/createCardTestServer';
import { createPurchase } from '../../../test/server/createPurchase';
import { fetchWallets } from '../../../test/server/moneyRequests';
import { setPrices } from '../rates/setPrices';
import { expireHoldsJob } from './expireHolds';

const server = await createCardTestServer();

const SEED = 4821;
const RUN_COUNT = 60;
const TIMEOUT_MS = 300_000;
/** At 4.07 PEN a euro, nearly every conversion rounds. */
const CENTIMOS_PER_EURO = 407;

const centimosArbitrary = fc.integer({ min: 1, max: 20_000 });
const laterEventArbitrary = fc.record({
  kind: fc.constantFrom(
    'increment',
    'partial_reversal',
    'reversal',
    'clearing',
    'refund',
    'expiry',
  ),
  centimos: centimosArbitrary,
  deliveryCount: fc.integer({ min: 1, max: 3 }),
});

/** `schedule` holds the index of each delivery, and `expire` where the hold's time runs out. */
const scenarioArbitrary = fc
  .array(laterEventArbitrary, { minLength: 1, maxLength: 6 })
  .chain(events => {
    const steps = [
      'expire',
      ...events.flatMap(({ deliveryCount }, index) =>
        Array(deliveryCount).fill(index),
      ),
    ];
    return fc.record({
      authorizedCentimos: centimosArbitrary,
      events: fc.constant(events),
      schedule: fc.shuffledSubarray(steps, { minLength: steps.length }),
    });
  });

function formatMinorUnits(minorUnits) {
  return new Decimal(String(minorUnits)).div('100').toFixed(2);
}

/** Reads no schedule: clearings round up together, and each refund rounds down. */
function computeExpectedChange(events) {
  const listCentimos = kind =>
    events.filter(event => event.kind === kind).map(event => event.centimos);
  const sumValues = values => values.reduce((sum, value) => sum + value, 0);
  const toEuroCents = centimos => (centimos * 100) / CENTIMOS_PER_EURO;
  const debitedCents = Math.ceil(
    toEuroCents(sumValues(listCentimos('clearing'))),
  );
  const refundedCents = sumValues(
    listCentimos('refund').map(toEuroCents).map(Math.floor),
  );
  return formatMinorUnits(refundedCents - debitedCents);
}

async function runPastExpiry() {
  server.clock.advance({ days: 32 });
  await server.runJob(expireHoldsJob, {});
}

test(
  "any order and repetition of a purchase's later events ends at the same balance, with no hold",
  async () => {
    const { holder, card } = await server.createActiveCard({
      program: 'PE_MC',
      balances: { EUR: '1000000' },
    });

    const property = fc.asyncProperty(
      scenarioArbitrary,
      async ({ authorizedCentimos, events, schedule }) => {
        await setPrices(server.context, {
          PEN: formatMinorUnits(CENTIMOS_PER_EURO),
        });
        const initialBalance = (await fetchWallets(holder)).EUR.balance;
        const buildEvent = createPurchase(card);
        const messages = events.map(({ kind, centimos }) =>
          buildEvent(kind, formatMinorUnits(centimos)),
        );
        const decision = await server.sendEvent(
          buildEvent('authorization', formatMinorUnits(authorizedCentimos)),
        );
        expect(decision).toEqual({ approved: true });

        for (const step of schedule) {
          await (step === 'expire'
            ? runPastExpiry()
            : server.sendEvent({ ...messages[step], id: randomUUID() }));
        }

        expect((await fetchWallets(holder)).EUR).toMatchObject({
          balance: new Decimal(initialBalance)
            .plus(computeExpectedChange(events))
            .toFixed(2),
          heldAmount: '0.00',
        });
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  },
  TIMEOUT_MS,
);
