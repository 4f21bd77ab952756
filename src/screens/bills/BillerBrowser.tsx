import {
  type BillCountry,
  type BillerCategory,
} from '@orilla/contract/billers';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/PagedList';
import SearchBar from '../../components/SearchBar';
import { useBillerSearch } from '../../hooks/bills/useBillerSearch';
import { spacing } from '../../theme';
import BillerRow from './BillerRow';
import CategoryTabs from './CategoryTabs';
import CountrySwitch from './CountrySwitch';
import SavedBillList from './SavedBillList';

interface BillerBrowserProps {
  homeCountry: BillCountry;
  initialCountry: BillCountry;
}

export default function BillerBrowser({
  homeCountry,
  initialCountry,
}: BillerBrowserProps): ReactElement {
  const { t } = useTranslation(['bills', 'topup']);
  const { navigate } = useNavigation();
  const queryClient = useQueryClient();
  const [country, setCountry] = useState(initialCountry);
  const [category, setCategory] = useState<BillerCategory>();
  const [searchText, setSearchText] = useState('');
  const query = useBillerSearch({ country, category, q: searchText });

  return (
    <>
      <CountrySwitch
        homeCountry={homeCountry}
        value={country}
        onChange={setCountry}
      />
      <SearchBar
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('search.placeholder')}
      />
      <PagedList
        query={query}
        initialRowCount={8}
        onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
        renderItem={({ item }) => <BillerRow biller={item} />}
        header={
          <View style={styles.header}>
            {searchText === '' && (
              <>
                <ListGroup>
                  <ListRow
                    icon="cellphone"
                    title={t('topup:title')}
                    onPress={() => navigate('Topup', { country })}
                  />
                </ListGroup>
                <SavedBillList country={country} />
              </>
            )}
            <CategoryTabs value={category} onChange={setCategory} />
          </View>
        }
        empty={
          <EmptyState
            icon="magnify"
            title={t('search.empty.title')}
            message={t('search.empty.message')}
            action={
              category && {
                label: t('search.empty.action'),
                onPress: () => setCategory(undefined),
              }
            }
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
