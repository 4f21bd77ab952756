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
  // Sent on a match by amount, before the holder has marked the request as paid.
  request_paid: defineNotice<RequestParams>({
    tone: 'info',
    channels: ['mail'],
    getTarget: getRequestTarget,
    text: {
      en: ({ amount, currency }, { formatAmount }) => ({
        title: 'Is this for your request?',
        body: `A payment of ${formatAmount(amount, currency)} arrived, the amount you requested. Check who sent it, then mark the request as paid.`,
      }),
      es: ({ amount, currency }, { formatAmount }) => ({
        title: '¿Es el pago de tu solicitud?',
        body: `Llegó un pago de ${formatAmount(amount, currency)}, el monto que solicitaste. Revisa quién lo envió y marca la solicitud como pagada.`,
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
