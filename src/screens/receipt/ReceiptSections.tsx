import type { Receipt } from '@orilla/contract/transactions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Logo from '../../components/Logo';
import Notice from '../../components/Notice';
import { isVoided } from '../../utils/transactions';
import BillDetailList from '../bills/BillDetailList';
import TopupDetailList from '../topup/TopupDetailList';
import BeneficiarySection from './BeneficiarySection';
import CardPaymentSection from './CardPaymentSection';
import ConversionSection from './ConversionSection';
import DeclineNotice from './DeclineNotice';
import FailureNotice from './FailureNotice';
import ReceiptTimeline from './ReceiptTimeline';
import TransactionSection from './TransactionSection';

interface ReceiptSectionsProps {
  receipt: Receipt;
}

/** Renders one section for each optional part of the receipt. */
export default function ReceiptSections({
  receipt,
}: ReceiptSectionsProps): ReactElement {
  const { t } = useTranslation('getPaid');
  const { conversion, beneficiary, bill, topup, cardPayment } = receipt;

  return (
    <>
      {cardPayment?.declineReason ? (
        <DeclineNotice
          reason={cardPayment.declineReason}
          cardId={cardPayment.cardId}
          walletCurrency={receipt.currency}
        />
      ) : (
        isVoided(receipt) && <FailureNotice transaction={receipt} />
      )}
      {receipt.instantTransfer?.creditedAt === null && (
        <Notice tone="warning" message={t('transfer.queued')} />
      )}
      <ReceiptTimeline receipt={receipt} />
      {conversion && <ConversionSection conversion={conversion} />}
      {beneficiary && <BeneficiarySection beneficiary={beneficiary} />}
      {bill && (
        <BillDetailList bill={bill} invoiceNumber={bill.invoiceNumber} />
      )}
      {topup && <TopupDetailList topup={topup} />}
      {cardPayment && (
        <CardPaymentSection
          payment={cardPayment}
          walletCurrency={receipt.currency}
        />
      )}
      <TransactionSection transaction={receipt} />
      <View style={styles.logo}>
        <Logo size={24} showWordmark />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  logo: { alignItems: 'center' },
});
