import { billRoutes } from '@orilla/contract/bills';
import {
  buildBillItem,
  buildTopupItem,
  buildTransferItem,
} from '@orilla/contract/planRules';
import type { PlanCurrency, PlanItem } from '@orilla/contract/plans';
import { useNavigation } from '@react-navigation/native';
import { showErrorToast } from '../../utils/showErrorToast';
import { useApiMutation } from '../useApiMutation';
import type { RepeatablePayment } from './useRepeatablePayment';

/** The function opens the plan's editor with `payment` in the draft. */
export function useAddToPlan(): (
  payment: Exclude<RepeatablePayment, { kind: 'instantTransfer' }>,
  currency: PlanCurrency,
) => void {
  const { navigate } = useNavigation();
  const billSaving = useApiMutation(billRoutes.saveBill, {
    invalidates: [billRoutes.listSavedBills.path],
    onError: error => showErrorToast(error),
  });

  return (payment, currency) => {
    const { amount } = payment;
    const openEditor = (item: PlanItem): void =>
      navigate('PlanEdit', { currency, item });

    switch (payment.kind) {
      case 'payout':
        return openEditor(buildTransferItem(payment.beneficiary, amount));
      case 'topup':
        return openEditor(
          buildTopupItem(payment.phone, payment.carrier, amount),
        );
      case 'bill': {
        const { biller, customerRef } = payment.bill;
        const enteredAmount = biller.amountMode === 'entered' ? amount : null;
        return billSaving.mutate(
          { body: { billerId: biller.id, customerRef } },
          {
            onSuccess: savedBill =>
              openEditor(buildBillItem(savedBill, enteredAmount)),
          },
        );
      }
    }
  };
}
