import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListGroup from '../../components/ListGroup';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import SearchBar from '../../components/SearchBar';
import SectionHeader from '../../components/SectionHeader';
import { useHelpSections } from '../../hooks/support/useHelpSections';
import { useTickets } from '../../hooks/support/useTickets';
import type { ScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/hasErrorCode';
import HelpArticleRow from './HelpArticleRow';
import TicketCard from './TicketCard';

export default function HelpScreen({
  navigation,
}: ScreenProps<'Help'>): ReactElement {
  const { t } = useTranslation(['help', 'support']);
  const [searchText, setSearchText] = useState('');
  const sections = useHelpSections(searchText);
  const ticketsQuery = useTickets();
  const latestTicket = ticketsQuery.data?.[0];

  return (
    <Screen
      title={t('title')}
      footer={
        hasErrorCode(ticketsQuery.error, 'pin_required') ? (
          <Notice message={t('pinRequired')} />
        ) : (
          <Button
            icon="message-text-outline"
            label={t('support:contact')}
            onPress={() => navigation.navigate('NewTicket')}
          />
        )
      }
    >
      <SearchBar
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('search')}
      />
      {latestTicket && searchText === '' && (
        <>
          <SectionHeader
            title={t('support:list.title')}
            action={{
              label: t('seeAllTickets'),
              onPress: () => navigation.navigate('Tickets'),
            }}
          />
          <TicketCard ticket={latestTicket} />
        </>
      )}
      {sections.map(({ title, articles }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <ListGroup>
            {articles.map(article => (
              <HelpArticleRow key={article.question} article={article} />
            ))}
          </ListGroup>
        </Fragment>
      ))}
      {sections.length === 0 && (
        <EmptyState
          icon="magnify"
          title={t('noResults.title')}
          message={t('noResults.message')}
        />
      )}
    </Screen>
  );
}
