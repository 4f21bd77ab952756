import { buildTopupItem } from '@orilla/contract/planRules';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/types';
import TopupNumberForm from '../topup/TopupNumberForm';
import { PLAN_COUNTRIES } from './planCountries';

export default function PlanTopupScreen({
  navigation,
  route,
}: ScreenProps<'PlanTopup'>): ReactElement {
  const { currency } = route.params;

  return (
    <TopupNumberForm
      country={PLAN_COUNTRIES[currency]}
      onSubmit={({ phone, carrier, amount = '0' }) =>
        navigation.navigate('PlanAmount', {
          currency,
          item: buildTopupItem(phone, carrier, amount),
        })
      }
    />
  );
}
