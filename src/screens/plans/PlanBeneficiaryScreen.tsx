import type { Beneficiary } from '@orilla/contract/beneficiaries';
import { buildTransferItem } from '@orilla/contract/planRules';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../utils/showToast';
import BeneficiaryPicker from '../beneficiaries/BeneficiaryPicker';

export default function PlanBeneficiaryScreen({
  navigation,
  route,
}: ScreenProps<'PlanBeneficiary'>): ReactElement {
  const { t } = useTranslation('plans');
  const { currency, beneficiary, amount = '0' } = route.params;

  const openAmount = useLatestCallback((selected: Beneficiary) => {
    if (selected.currency === currency) {
      navigation.navigate('PlanAmount', {
        currency,
        item: buildTransferItem(selected, amount),
        beneficiary: selected,
      });
    } else {
      showToast({
        tone: 'warning',
        title: t('edit.otherCurrency', { currency }),
      });
    }
  });

  // AddBeneficiary returns the beneficiary that it has saved.
  useEffect(() => {
    if (beneficiary) {
      navigation.replaceParams({ currency });
      openAmount(beneficiary);
    }
  }, [navigation, currency, beneficiary, openAmount]);

  return (
    <BeneficiaryPicker
      title={t('edit.add.transfer')}
      currency={currency}
      onSelect={openAmount}
      onAdd={() =>
        navigation.navigate('AddBeneficiary', {
          currency,
          returnTo: route.name,
        })
      }
    />
  );
}
