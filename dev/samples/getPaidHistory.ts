import {
  paymentRequestRoutes,
  type NewPaymentRequest,
} from '@orilla/contract/paymentRequests';
import { usernameRoutes } from '@orilla/contract/usernames';
import type { SampleAction, SampleHistory } from './SampleEvent';

function chooseUsername(username: string): SampleAction {
  return ({ holder }) =>
    holder.request(usernameRoutes.setUsername, { body: { username } });
}

function requestPayment(body: NewPaymentRequest): SampleAction {
  return ({ holder }) =>
    holder.request(paymentRequestRoutes.createPaymentRequest, { body });
}

export const GET_PAID_HISTORY: SampleHistory = {
  lucia: [
    [60, chooseUsername('lucia')],
    [
      1,
      requestPayment({
        currency: 'EUR',
        amount: '42.50',
        note: 'Cena del sábado',
      }),
    ],
  ],
  mateo: [
    [60, chooseUsername('mateo')],
    [
      2,
      requestPayment({ currency: 'USDT', amount: '385', note: 'Logo design' }),
    ],
  ],
  sofia: [
    [20, chooseUsername('sofia')],
    [3, requestPayment({ currency: 'ARS', amount: '27500', note: 'Libros' })],
  ],
};
