import { isBillCountry } from '@orilla/contract/billers';
import type { PlanCurrency } from '@orilla/contract/plans';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import { useProfile } from '../../hooks/useProfile';
import { spacing } from '../../theme';
import { KIND_ICONS } from './itemIcons';

const PICKERS = [
  { kind: 'transfer', routeName: 'PlanBeneficiary' },
  { kind: 'bill', routeName: 'PlanBill' },
  { kind: 'topup', routeName: 'PlanTopup' },
] as const;

interface AddItemButtonsProps {
  currency: PlanCurrency;
  disabled: boolean;
}

export default function AddItemButtons({
  currency,
  disabled,
}: AddItemButtonsProps): ReactElement {
  const { t } = useTranslation('plans');
  const { navigate } = useNavigation();
  const canPayServices = isBillCountry(useProfile().data?.homeCountry);
  const pickers = PICKERS.filter(
    ({ kind }) => kind === 'transfer' || canPayServices,
  );

  return (
    <View style={styles.row}>
      {pickers.map(({ kind, routeName }) => (
        <ActionButton
          key={kind}
          icon={KIND_ICONS[kind]}
          label={t(`edit.add.${kind}`)}
          disabled={disabled}
          onPress={() => navigate(routeName, { currency })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -spacing.sm },
});
