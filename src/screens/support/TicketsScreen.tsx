import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { useTickets } from '../../hooks/support/useTickets';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../theme';
import TicketCard from './TicketCard';

export default function TicketsScreen({
  navigation,
}: ScreenProps<'Tickets'>): ReactElement {
  const { t } = useTranslation('support');
  const query = useTickets();

  return (
    <Screen
      title={t('list.title')}
      scrollable={false}
      contentStyle={styles.content}
      footer={
        <Button
          icon="plus"
          label={t('form.title')}
          onPress={() => navigation.navigate('NewTicket')}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <TicketCard ticket={item} />
          </View>
        )}
        empty={
          <EmptyState
            icon="message-text-outline"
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
  item: { paddingTop: layout.rowGap },
});
