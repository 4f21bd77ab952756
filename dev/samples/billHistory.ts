import { payBill, topUpPhone, type SampleBill } from './billActions';
import type { SampleHistory } from './SampleEvent';

const LUCIA_ELECTRICITY: SampleBill = {
  country: 'AR',
  billerName: 'Energía del Ceibo',
  customerRef: '3018274651',
  nickname: 'Luz de mamá',
};
const LUCIA_INTERNET: SampleBill = {
  country: 'AR',
  billerName: 'Hornero Fibra',
  customerRef: '77120938',
  nickname: 'Internet de casa',
};
const LUCIA_TUITION: SampleBill = {
  country: 'AR',
  billerName: 'Universidad Abierta Jacarandá',
  customerRef: '204816',
  nickname: 'Facultad de Tomás',
  amount: '85000',
};
const MATEO_WATER: SampleBill = {
  country: 'PE',
  billerName: 'Aguas del Puquial',
  customerRef: '5520417',
  nickname: 'Agua de papá',
};

// A biller issues one invoice a calendar month, so payments of a bill are at least 31 days apart.
export const BILL_HISTORY: SampleHistory = {
  lucia: [
    [63, payBill(LUCIA_ELECTRICITY, 'EUR')],
    [32, payBill(LUCIA_ELECTRICITY, 'EUR')],
    [5, payBill(LUCIA_TUITION, 'EUR')],
    [
      2,
      topUpPhone({
        phone: '+5491120000004',
        carrier: 'Personal',
        amount: '5000',
      }),
    ],
    [2, payBill(LUCIA_INTERNET)],
  ],
  mateo: [
    [35, payBill(MATEO_WATER)],
    [12, topUpPhone({ phone: '+51900000005', carrier: 'Entel', amount: '20' })],
  ],
};
