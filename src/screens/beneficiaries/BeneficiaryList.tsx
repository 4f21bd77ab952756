import {
  beneficiaryRoutes,
  type Beneficiary,
} from '@orilla/contract/beneficiaries';
import type { Currency } from '@orilla/contract/currency';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import { useApiInfiniteQuery } from '../../hooks/useApiInfiniteQuery';
import { spacing } from '../../theme';
import BeneficiaryRow from './BeneficiaryRow';

interface BeneficiaryListProps {
  /** Lists only the beneficiaries that receive this currency. */
  currency?: Currency;
  onSelect(beneficiary: Beneficiary): void;
  /** The action of the empty state. */
  onAdd(): void;
}

/** Fills a `Screen` with `scrollable={false}`. */
export default function BeneficiaryList({
  currency,
  onSelect,
  onAdd,
}: BeneficiaryListProps): ReactElement {
  const { t } = useTranslation('beneficiaries');
  const query = useApiInfiniteQuery(beneficiaryRoutes.listBeneficiaries, {
    query: { currency },
  });

  return (
    <PagedList
      query={query}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <BeneficiaryRow beneficiary={item} onPress={() => onSelect(item)} />
        </View>
      )}
      empty={
        <EmptyState
          icon="account-multiple-outline"
          title={
            currency
              ? t('empty.titleForCurrency', { currency })
              : t('empty.title')
          }
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: onAdd }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.sm },
});
