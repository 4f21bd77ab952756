import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListGroup from '../../components/ListGroup';
import Notice from '../../components/Notice';
import { useInstantTransferReview } from '../../hooks/send/useInstantTransferReview';
import type { ScreenProps } from '../../navigation/types';
import ReviewLayout from '../moneyRequest/ReviewLayout';
import PayoutAmountDetails from '../send/PayoutAmountDetails';
import PayoutHeadline from '../send/PayoutHeadline';
import RecipientRow from './RecipientRow';

export default function InstantReviewScreen({
  route,
}: ScreenProps<'InstantReview'>): ReactElement {
  const { t } = useTranslation(['getPaid', 'send']);
  const { recipient, terms } = route.params;
  const review = useInstantTransferReview(recipient, terms);
  const { conversion } = review;

  return (
    <ReviewLayout
      review={review}
      confirmLabel={t('send:review.confirm.send')}
      onConfirm={review.confirmTransfer}
    >
      <PayoutHeadline
        beneficiary={{ name: `@${recipient.username}`, currency: terms.to }}
        amount={conversion.toAmount}
      />
      <ListGroup>
        <RecipientRow recipient={recipient} />
      </ListGroup>
      <PayoutAmountDetails kind="send" conversion={conversion} />
      <Notice
        tone={recipient.isVerified ? 'info' : 'warning'}
        message={t(
          recipient.isVerified
            ? 'transfer.finalNote'
            : 'transfer.unverifiedNote',
        )}
      />
    </ReviewLayout>
  );
}
