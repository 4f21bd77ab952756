import { isPlanCurrency } from '@orilla/contract/planRules';
import type { Receipt } from '@orilla/contract/transactions';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import { useAddToPlan } from '../../hooks/plans/useAddToPlan';
import { useRepeatablePayment } from '../../hooks/plans/useRepeatablePayment';
import { useIsOnline } from '../../hooks/useIsOnline';

interface ReceiptActionsProps {
  receipt: Receipt;
}

/** Offers to repeat a payment or to add it to the home plan. */
export default function ReceiptActions({
  receipt,
}: ReceiptActionsProps): ReactElement | null {
  const { t } = useTranslation('plans');
  const { navigate } = useNavigation();
  const isOnline = useIsOnline();
  const payment = useRepeatablePayment(receipt);
  const addToPlan = useAddToPlan();
  const { type, currency, conversion } = receipt;

  function repeatPayment(): void {
    switch (payment?.kind) {
      case 'payout':
        return navigate(type === 'withdrawal' ? 'Withdraw' : 'Send', {
          // Without a conversion, Send chooses a wallet that covers the amount.
          currency: conversion?.from,
          beneficiary: payment.beneficiary,
          amount: payment.amount,
        });
      case 'instantTransfer':
        return navigate('InstantAmount', {
          recipient: payment.recipient,
          initialTerms: {
            from: conversion?.from ?? currency,
            to: currency,
            exactSide: conversion ? 'to' : 'from',
            amount: payment.amount,
          },
        });
      case 'bill':
        return payment.bill.biller.amountMode === 'fetched'
          ? navigate('BillInvoices', payment)
          : navigate('BillAmount', payment);
      case 'topup':
        return navigate('TopupAmount', payment);
    }
  }

  if (!payment) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon="repeat"
        title={t('receipt.repeat')}
        disabled={!isOnline}
        onPress={repeatPayment}
      />
      {isPlanCurrency(currency) && payment.kind !== 'instantTransfer' && (
        <ListRow
          icon="calendar-plus"
          title={t('receipt.addToPlan')}
          disabled={!isOnline}
          onPress={() => addToPlan(payment, currency)}
        />
      )}
    </ListGroup>
  );
}
