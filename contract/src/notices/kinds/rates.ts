import type { RateAlert } from '../../rateAlerts';
import { defineNotice } from '../defineNotice';

export const rateNotices = {
  rate_reached: defineNotice<Omit<RateAlert, 'id'> & { rate: string }>({
    tone: 'success',
    channels: ['toast', 'mail'],
    // A holder who waits for a rise wants to sell the base currency.
    getTarget: ({ base, counter, direction }) => ({
      name: 'Exchange',
      params:
        direction === 'above'
          ? { currency: base, to: counter }
          : { currency: counter, to: base },
    }),
    text: {
      en: ({ base, counter, rate, targetRate }, { formatRateValue }) => ({
        title: 'Your target rate is here',
        body: `1 ${base} reached ${formatRateValue(rate)} ${counter}. Your target was ${formatRateValue(targetRate)} ${counter}.`,
      }),
      es: ({ base, counter, rate, targetRate }, { formatRateValue }) => ({
        title: 'Llegó el tipo de cambio que esperabas',
        body: `1 ${base} llegó a ${formatRateValue(rate)} ${counter}. Tu objetivo era ${formatRateValue(targetRate)} ${counter}.`,
      }),
    },
  }),
};
