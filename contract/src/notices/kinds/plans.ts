import type { Currency } from '../../currency';
import type { PlanCurrency, PlanStopReason } from '../../plans';
import { PLAN_STOP_TEXTS } from '../../planStopTexts';
import { defineNotice, type NoticeTarget } from '../defineNotice';

interface PlanParams {
  planCurrency: PlanCurrency;
}

function getPlanTarget({ planCurrency }: PlanParams): NoticeTarget {
  return { name: 'Plan', params: { currency: planCurrency } };
}

function formatOmissions(label: string, names: string[]): string {
  return names.length > 0 ? ` ${label}: ${names.join(', ')}.` : '';
}

export const planNotices = {
  plan_due_soon: defineNotice<
    PlanParams & { dueAt: string; costCap: string; fundingCurrency: Currency }
  >({
    tone: 'info',
    channels: ['mail'],
    getTarget: getPlanTarget,
    text: {
      en: (
        { dueAt, costCap, fundingCurrency },
        { formatAmount, formatDateTime },
      ) => ({
        title: 'Your home plan is coming up',
        body: `${formatDateTime(dueAt)}. It will take at most ${formatAmount(costCap, fundingCurrency)} from your wallet. Until then you can skip, pause or edit it.`,
      }),
      es: (
        { dueAt, costCap, fundingCurrency },
        { formatAmount, formatDateTime },
      ) => ({
        title: 'Se acerca el pago de tu plan para casa',
        body: `${formatDateTime(dueAt)}. Usará como máximo ${formatAmount(costCap, fundingCurrency)} de tu billetera. Hasta entonces puedes omitirlo, pausarlo o editarlo.`,
      }),
    },
  }),
  plan_started: defineNotice<{
    transactionId: string;
    cost: string;
    fundingCurrency: Currency;
    omittedNames: string[];
  }>({
    tone: 'success',
    channels: ['toast', 'mail'],
    getTarget: ({ transactionId }) => ({
      name: 'PlanRun',
      params: { transactionId },
    }),
    text: {
      en: ({ cost, fundingCurrency, omittedNames }, { formatAmount }) => ({
        title: 'Your home plan is on its way',
        body: `It cost ${formatAmount(cost, fundingCurrency)} in total.${formatOmissions('Left out', omittedNames)}`,
      }),
      es: ({ cost, fundingCurrency, omittedNames }, { formatAmount }) => ({
        title: 'Tu plan para casa está en camino',
        body: `Costó ${formatAmount(cost, fundingCurrency)} en total.${formatOmissions('No incluye', omittedNames)}`,
      }),
    },
  }),
  plan_stopped: defineNotice<PlanParams & { reason: PlanStopReason }>({
    tone: 'warning',
    channels: ['toast', 'mail'],
    getTarget: getPlanTarget,
    text: {
      en: ({ reason }) => ({
        title: 'Your home plan paid nothing',
        body: PLAN_STOP_TEXTS.en[reason],
      }),
      es: ({ reason }) => ({
        title: 'Tu plan para casa no pagó nada',
        body: PLAN_STOP_TEXTS.es[reason],
      }),
    },
  }),
};
