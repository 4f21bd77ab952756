import type { BillCountry } from '@orilla/contract/billers';
import type { PlanCurrency } from '@orilla/contract/plans';

export const PLAN_COUNTRIES: Record<PlanCurrency, BillCountry> = {
  ARS: 'AR',
  PEN: 'PE',
};
