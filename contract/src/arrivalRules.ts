import { z } from 'zod';
import { createPageSchema, emptySchema } from './common';
import { currencySchema, STABLECOINS } from './currency';
import { defineRoute } from './route';

const ruleParamsSchema = z.object({ currency: z.enum(STABLECOINS) });
const ruleBodySchema = z.object({
  targetCurrency: currencySchema,
  percent: z.int().min(1).max(100),
});

const arrivalRuleSchema = ruleParamsSchema.extend(ruleBodySchema.shape);
export type ArrivalRule = z.infer<typeof arrivalRuleSchema>;

export const arrivalRuleRoutes = {
  listArrivalRules: defineRoute({
    method: 'GET',
    path: '/arrival-rules',
    summary: 'List the rules that convert incoming stablecoins',
    access: 'holder',
    response: createPageSchema(arrivalRuleSchema),
  }),
  setArrivalRule: defineRoute({
    method: 'PUT',
    path: '/arrival-rules/:currency',
    summary: 'Convert a share of each incoming payment in a stablecoin',
    access: 'holder',
    params: ruleParamsSchema,
    body: ruleBodySchema,
    response: arrivalRuleSchema,
  }),
  deleteArrivalRule: defineRoute({
    method: 'DELETE',
    path: '/arrival-rules/:currency',
    summary: 'Stop converting incoming payments in a stablecoin',
    access: 'holder',
    params: ruleParamsSchema,
    response: emptySchema,
  }),
};
