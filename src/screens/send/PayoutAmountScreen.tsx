import { getDisplayName } from '@orilla/contract/beneficiaries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConversionEntry from '../../components/amountEntry/ConversionEntry';
import Button from '../../components/Button';
import QuoteCountdownPill from '../../components/quote/QuoteCountdownPill';
import Screen from '../../components/Screen';
import { usePayoutForm } from '../../hooks/send/usePayoutForm';
import type { ScreenProps } from '../../navigation/types';
import PayoutDestination from './PayoutDestination';

export default function PayoutAmountScreen({
  navigation,
  route,
}: ScreenProps<'PayoutAmount'>): ReactElement {
  const { t } = useTranslation(['send', 'common']);
  const { kind, beneficiary } = route.params;
  const { form, check, draft, canContinue, selectSource } = usePayoutForm(
    route.params,
  );
  const { quote } = form.liveQuote;

  return (
    <Screen
      title={t(`amountTitle.${kind}`, { name: getDisplayName(beneficiary) })}
      headerRight={quote && <QuoteCountdownPill deadline={quote.deadline} />}
      footer={
        <Button
          label={t('common:continue')}
          disabled={!canContinue}
          onPress={() => navigation.navigate('PayoutReview', draft)}
        />
      }
    >
      <ConversionEntry
        form={form}
        check={check}
        sideLabels={{ from: t('youSend'), to: t('theyGet') }}
        selectableSides={kind === 'send' ? ['from'] : []}
        sameCurrencySummary={
          <PayoutDestination beneficiary={beneficiary} method={check.method} />
        }
        onSelectCurrency={(_side, currency) => selectSource(currency)}
      />
    </Screen>
  );
}
