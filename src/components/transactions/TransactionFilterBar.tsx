import {
  transactionStatusSchema,
  type TransactionFilter,
} from '@orilla/contract/transactions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Chip from '../Chip';
import Tabs from '../Tabs';

interface TransactionFilterBarProps {
  filter: TransactionFilter;
  onChange(filter: TransactionFilter): void;
}

/** Status tabs, above a removable chip for each other active filter. */
export default function TransactionFilterBar({
  filter,
  onChange,
}: TransactionFilterBarProps): ReactElement {
  const { t } = useTranslation('activity');
  const statusOptions = [
    { value: undefined, label: t('filter.all') },
    ...transactionStatusSchema.options.map(value => ({
      value,
      label: t(`filter.statuses.${value}`),
    })),
  ];

  function renderChip(
    field: keyof TransactionFilter,
    label: string,
  ): ReactElement {
    return (
      <Chip
        label={label}
        aria-label={t('filter.remove', { label })}
        trailingIcon="close"
        onPress={() => onChange({ ...filter, [field]: undefined })}
      />
    );
  }

  return (
    <View style={styles.bar}>
      <Tabs
        label={t('filter.status')}
        options={statusOptions}
        value={filter.status}
        onChange={status => onChange({ ...filter, status })}
      />
      {(filter.type || filter.currency) && (
        <View style={styles.chips}>
          {filter.type && renderChip('type', t(`filter.types.${filter.type}`))}
          {filter.currency && renderChip('currency', filter.currency)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
