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
import SectionHeader from '../../components/SectionHeader';
import { useApiInfiniteQuery } from '../../hooks/useApiInfiniteQuery';
import { spacing } from '../../theme';
import BeneficiaryRow from './BeneficiaryRow';

interface BeneficiaryListProps {
  /** Lists only the beneficiaries that receive this currency. */
  currency?: Currency;
  onSelect(beneficiary: Beneficiary): void;
  /** Shown with a link to `onAdd` above a list that has rows. */
  heading?: string;
  onAdd(): void;
}

/** Fills a `Screen` with `scrollable={false}`. */
export default function BeneficiaryList({
  currency,
  onSelect,
  heading,
  onAdd,
}: BeneficiaryListProps): ReactElement {
  const { t } = useTranslation('beneficiaries');
  const query = useApiInfiniteQuery(beneficiaryRoutes.listBeneficiaries, {
    query: { currency },
  });

  return (
    <PagedList
      query={query}
      header={
        heading && query.data?.length ? (
          <View style={styles.header}>
            <SectionHeader
              title={heading}
              action={{ label: t('add.link'), onPress: onAdd }}
            />
          </View>
        ) : undefined
      }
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
  header: { paddingBottom: spacing.md },
  item: { paddingBottom: spacing.sm },
});
