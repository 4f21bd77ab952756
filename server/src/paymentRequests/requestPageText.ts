import type { Locale } from '@orilla/contract/common';

const en = {
  title: 'Payment request',
  formatHeading: (name: string) => `Request from ${name}`,
  open: 'Waiting for payment',
  paid: 'Paid',
  paidMessage:
    'A payment of this amount has arrived. If it wasn’t yours, check with the person who sent you this link.',
  instructionsHeading: 'How to pay',
  qrCode: 'QR code',
  qrHints: {
    iban: 'Or scan this with your bank’s app.',
    crypto: 'Or scan this with your wallet.',
    ar_cbu: 'Scan it to open this page on your phone.',
    pe_cci: 'Scan it to open this page on your phone.',
  },
  fields: {
    holderName: 'Account holder',
    bic: 'BIC',
    reference: 'Reference (required)',
    alias: 'Alias',
    bankName: 'Bank',
    network: 'Network',
    address: 'Address',
  },
  exactAmount:
    'Send the exact amount in one payment, so that this request shows as paid.',
  formatNetworkWarning: (currency: string, network: string) =>
    `Send only ${currency} on ${network}. Other coins or networks can be lost.`,
  formatUsernameHint: (username: string) =>
    `On Orilla too? Send it to @${username}, instantly and free.`,
  caution:
    'Pay only if you know who sent you this link. They wrote this request, not Orilla.',
};

const es: typeof en = {
  title: 'Solicitud de pago',
  formatHeading: name => `Solicitud de ${name}`,
  open: 'Pendiente de pago',
  paid: 'Pagada',
  paidMessage:
    'Llegó un pago por este monto. Si no fue tuyo, consulta a quien te envió este enlace.',
  instructionsHeading: 'Cómo pagar',
  qrCode: 'Código QR',
  qrHints: {
    iban: 'O escanea este código con la app de tu banco.',
    crypto: 'O escanea este código con tu billetera.',
    ar_cbu: 'Escanéalo para abrir esta página en tu teléfono.',
    pe_cci: 'Escanéalo para abrir esta página en tu teléfono.',
  },
  fields: {
    holderName: 'Titular',
    bic: 'BIC',
    reference: 'Referencia (obligatoria)',
    alias: 'Alias',
    bankName: 'Banco',
    network: 'Red',
    address: 'Dirección',
  },
  exactAmount:
    'Envía el monto exacto en un solo pago para que la solicitud figure como pagada.',
  formatNetworkWarning: (currency, network) =>
    `Envía solo ${currency} por ${network}. Otras monedas o redes pueden perderse.`,
  formatUsernameHint: username =>
    `¿También usas Orilla? Envíalo a @${username}, al instante y gratis.`,
  caution:
    'Paga solo si conoces a quien te envió este enlace. La solicitud la escribió esa persona, no Orilla.',
};

export const REQUEST_PAGE_TEXT: Record<Locale, typeof en> = { en, es };
