import type { Locale } from '@orilla/contract/common';

const en = {
  title: 'Track a payment',
  formatHeading: (name: string) => `Payment from ${name}`,
  statuses: {
    pending: 'On its way',
    completed: 'Delivered',
    failed: 'Not delivered',
    reversed: 'Returned to the sender',
  },
  steps: {
    confirmed: 'Payment confirmed',
    sent: 'Sent by Orilla',
    delivered: 'In the account',
    failed: 'Payment failed',
    reversed: 'Payment returned',
  },
  upcoming: 'Not yet',
  formatEstimate: (time: string) => `Expected by ${time}`,
  delayed: 'Taking longer than usual',
  rows: {
    destination: 'To',
    bank: 'Bank',
    reference: 'Reference',
  },
  refresh: 'Check again',
  proofHeading: 'Is the receipt real?',
  formatProof: (host: string) =>
    `A picture can be forged; this page comes straight from Orilla’s records. Check that your browser’s address bar shows ${host}, and that the amount, account and reference match the receipt. The money has arrived only once this page says “Delivered”.`,
};

const es: typeof en = {
  title: 'Seguimiento de un pago',
  formatHeading: name => `Pago de ${name}`,
  statuses: {
    pending: 'En camino',
    completed: 'Entregado',
    failed: 'No se entregó',
    reversed: 'Devuelto a quien lo envió',
  },
  steps: {
    confirmed: 'Pago confirmado',
    sent: 'Enviado por Orilla',
    delivered: 'En la cuenta',
    failed: 'El pago falló',
    reversed: 'Pago devuelto',
  },
  upcoming: 'Todavía no',
  formatEstimate: time => `Llegada prevista: ${time}`,
  delayed: 'Está tardando más de lo habitual',
  rows: {
    destination: 'Para',
    bank: 'Banco',
    reference: 'Referencia',
  },
  refresh: 'Volver a consultar',
  proofHeading: '¿El comprobante es real?',
  formatProof: host =>
    `Una imagen se puede falsificar; esta página sale directamente de los registros de Orilla. Revisa que la barra de direcciones muestre ${host} y que el monto, la cuenta y la referencia coincidan con el comprobante. No des el dinero por recibido hasta que aquí diga “Entregado”.`,
};

export const TRACKING_PAGE_TEXT: Record<Locale, typeof en> = { en, es };
