import { DECLINE_TEXTS } from '@orilla/contract/cardDeclineTexts';
import type { DeclineReason } from '@orilla/contract/cardPayments';
import type { Currency } from '@orilla/contract/currency';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useOpenCard } from '../../hooks/cards/useOpenCard';
import { useLanguage } from '../../hooks/useLanguage';
import type { Action } from '../../types/Action';

interface DeclineNoticeProps {
  reason: DeclineReason;
  cardId: string;
  walletCurrency: Currency;
}

/** Says why a card payment was declined, and leads to the fix. */
export default function DeclineNotice({
  reason,
  cardId,
  walletCurrency,
}: DeclineNoticeProps): ReactElement {
  const { t } = useTranslation('cards');
  const { navigate } = useNavigation();
  const openCard = useOpenCard();
  const [cause, remedy] = DECLINE_TEXTS[useLanguage()][reason];

  function getAction(): Action | undefined {
    switch (reason) {
      case 'online_disabled':
      case 'cash_disabled':
      case 'abroad_disabled':
      case 'monthly_limit_exceeded':
        return {
          label: t('remedies.limits'),
          onPress: () => navigate('CardLimits', { cardId }),
        };
      case 'insufficient_balance':
        return {
          label: t('remedies.deposit'),
          onPress: () => navigate('Deposit', { currency: walletCurrency }),
        };
      case 'account_in_debt':
        return {
          label: t('remedies.deposit'),
          onPress: () => navigate('Deposit'),
        };
      case 'identity_unverified':
        return {
          label: t('conditions.identity.action'),
          onPress: () => navigate('Identity'),
        };
      case 'card_blocked':
        return {
          label: t('remedies.support'),
          onPress: () => navigate('NewTicket', { topic: 'card' }),
        };
      case 'account_locked':
      case 'pin_locked':
        return undefined;
      default:
        return { label: t('remedies.card'), onPress: () => openCard(cardId) };
    }
  }

  return (
    <Notice
      tone="error"
      title={t('declined', { cause })}
      message={`${t('receipt.notCharged')} ${remedy}`}
      action={getAction()}
    />
  );
}
