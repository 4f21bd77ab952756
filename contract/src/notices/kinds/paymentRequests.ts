import type { Currency } from '../../currency';
import { defineNotice, type NoticeTarget } from '../defineNotice';

interface RequestParams {
  requestId: string;
  amount: string;
  currency: Currency;
}

function getRequestTarget({ requestId }: RequestParams): NoticeTarget {
  return { name: 'PaymentRequest', params: { requestId } };
}

export const paymentRequestNotices = {
  request_paid: defineNotice<RequestParams>({
    tone: 'success',
    channels: ['mail'],
    getTarget: getRequestTarget,
    text: {
      en: ({ amount, currency }, { formatAmount }) => ({
        title: 'Request paid',
        body: `The ${formatAmount(amount, currency)} you requested has arrived.`,
      }),
      es: ({ amount, currency }, { formatAmount }) => ({
        title: 'Solicitud pagada',
        body: `Llegó el pago de ${formatAmount(amount, currency)} que solicitaste.`,
      }),
    },
  }),
  request_reopened: defineNotice<RequestParams>({
    tone: 'warning',
    channels: [],
    getTarget: getRequestTarget,
    text: {
      en: ({ amount, currency }, { formatAmount }) => ({
        title: 'Request no longer paid',
        body: `The deposit that paid your request for ${formatAmount(amount, currency)} was taken back.`,
      }),
      es: ({ amount, currency }, { formatAmount }) => ({
        title: 'Tu solicitud ya no está pagada',
        body: `Se anuló el depósito que pagaba tu solicitud de ${formatAmount(amount, currency)}.`,
      }),
    },
  }),
};
