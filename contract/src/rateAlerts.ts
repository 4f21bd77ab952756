import { z } from 'zod';
import { amountSchema, Decimal, decimalSchema } from './amount';
import {
  createPageSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
} from './common';
import { currencySchema } from './currency';
import { defineRoute } from './route';

export const MAX_ALERT_COUNT = 20;
export const TARGET_RATE_PLACES = 8;
const MAX_TARGET_FACTOR = '10';

/** `targetRate` is the units of `counter` for one `base`. */
const rateAlertSchema = z.object({
  id: idSchema,
  base: currencySchema,
  counter: currencySchema,
  direction: z.enum(['above', 'below']),
  targetRate: decimalSchema,
});
export type RateAlert = z.infer<typeof rateAlertSchema>;

const alertRequestSchema = z
  .object({
    base: currencySchema,
    counter: currencySchema,
    targetRate: amountSchema,
  })
  .refine(
    ({ base, counter }) => base !== counter,
    '"base" and "counter" must differ',
  );
export type RateAlertRequest = z.infer<typeof alertRequestSchema>;

/** A target beyond `MAX_TARGET_FACTOR` of the rate is taken for a misplaced separator. */
export function findTargetError(
  targetRate: string,
  currentRate: string,
): 'alert_target_reached' | 'alert_target_too_far' | null {
  const target = new Decimal(targetRate);
  if (target.eq(currentRate)) {
    return 'alert_target_reached';
  }
  return target.times(MAX_TARGET_FACTOR).lt(currentRate) ||
    target.div(MAX_TARGET_FACTOR).gt(currentRate)
    ? 'alert_target_too_far'
    : null;
}

export const rateAlertRoutes = {
  listAlerts: defineRoute({
    method: 'GET',
    path: '/rate-alerts',
    summary: 'List the rate alerts that have not fired, newest first',
    access: 'holder',
    response: createPageSchema(rateAlertSchema),
  }),
  createAlert: defineRoute({
    method: 'POST',
    path: '/rate-alerts',
    summary: 'Ask for one notice when a rate reaches a target',
    access: 'holder',
    body: alertRequestSchema,
    response: rateAlertSchema,
  }),
  deleteAlert: defineRoute({
    method: 'DELETE',
    path: '/rate-alerts/:id',
    summary: 'Remove a rate alert',
    access: 'holder',
    params: idParamsSchema,
    response: emptySchema,
  }),
};
