import { paymentRequestRoutes } from '@orilla/contract/paymentRequests';
import { usernameRoutes } from '@orilla/contract/usernames';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import { useApiInfiniteQuery } from '../../hooks/useApiInfiniteQuery';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import PaymentRequestRow from './PaymentRequestRow';
import UsernameCard from './UsernameCard';

export default function GetPaidScreen({
  navigation,
}: ScreenProps<'GetPaid'>): ReactElement {
  const { t } = useTranslation('getPaid');
  const query = useApiInfiniteQuery(paymentRequestRoutes.listPaymentRequests, {
    query: {},
  });
  const usernameQuery = useApiQuery(usernameRoutes.getUsername, {});
  const isOnline = useIsOnline();
  // Without data, the header would repeat the list's offline or error message.
  const isHeaderHidden =
    !query.data && !usernameQuery.data && (query.isError || !isOnline);

  return (
    <Screen
      title={t('title')}
      scrollable={false}
      contentStyle={styles.content}
      footer={
        <Button
          label={t('form.title')}
          onPress={() => navigation.navigate('NewPaymentRequest')}
        />
      }
    >
      <PagedList
        query={query}
        header={
          isHeaderHidden ? undefined : (
            <View style={styles.header}>
              <UsernameCard />
              <SectionHeader title={t('list.title')} />
            </View>
          )
        }
        renderItem={({ item }) => <PaymentRequestRow request={item} />}
        empty={
          <EmptyState
            icon="link-variant"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  header: { gap: spacing.md, paddingTop: spacing.md },
});
