import { buildTransferItem } from '@orilla/contract/planRules';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../utils/showToast';
import BeneficiaryPicker from '../beneficiaries/BeneficiaryPicker';

export default function PlanBeneficiaryScreen({
  navigation,
  route,
}: ScreenProps<'PlanBeneficiary'>): ReactElement {
  const { t } = useTranslation('plans');
  const { currency, beneficiary, amount = '0' } = route.params;

  useEffect(() => {
    if (!beneficiary) {
      return;
    }
    navigation.replaceParams({ currency });
    if (beneficiary.currency === currency) {
      navigation.navigate('PlanAmount', {
        currency,
        item: buildTransferItem(beneficiary, amount),
        beneficiary,
      });
    } else {
      showToast({
        tone: 'warning',
        title: t('edit.otherCurrency', { currency }),
      });
    }
  }, [navigation, currency, beneficiary, amount, t]);

  return (
    <BeneficiaryPicker
      title={t('edit.add.transfer')}
      currency={currency}
      onSelect={selected => navigation.setParams({ beneficiary: selected })}
      onAdd={() =>
        navigation.navigate('AddBeneficiary', {
          currency,
          returnTo: route.name,
        })
      }
    />
  );
}
