import {
  balanceLetterRoutes,
  LETTER_VALIDITY_DAYS,
} from '@orilla/contract/balanceLetters';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ConnectionNotice from '../../components/auth/ConnectionNotice';
import FormHeading from '../../components/auth/FormHeading';
import Button from '../../components/Button';
import ChipGroup from '../../components/ChipGroup';
import RefusalNotice from '../../components/identity/RefusalNotice';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import Text from '../../components/Text';
import { useLetterDownload } from '../../hooks/statements/useLetterDownload';
import { useApiInfiniteQuery } from '../../hooks/useApiInfiniteQuery';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_OPTIONS } from '../../i18n/languageNames';
import { spacing } from '../../theme';
import LetterCard from './LetterCard';
import RevokeLetterSheet from './RevokeLetterSheet';

export default function BalanceLetterScreen(): ReactElement {
  const { t } = useTranslation('statements');
  const isOnline = useIsOnline();
  const [locale, setLocale] = useState(useLanguage());
  const [letterIdToRevoke, setLetterIdToRevoke] = useState<string | null>(null);
  const query = useApiInfiniteQuery(balanceLetterRoutes.listLetters, {
    query: {},
  });
  const { isPending, error, createLetter, downloadLetter } =
    useLetterDownload();

  return (
    <Screen
      title={t('letter.title')}
      scrollable={false}
      contentStyle={styles.content}
      footer={
        <>
          {error && <RefusalNotice error={error} />}
          <Button
            label={t('letter.create')}
            loading={isPending}
            disabled={!isOnline}
            onPress={() => createLetter(locale)}
          />
        </>
      }
    >
      <PagedList
        query={query}
        header={
          <View style={styles.header}>
            <FormHeading
              title={t('letter.heading')}
              message={t('letter.message', { days: LETTER_VALIDITY_DAYS })}
            />
            {/* Without data, PagedList renders the offline state. */}
            {query.data && <ConnectionNotice />}
            <ChipGroup
              label={t('language')}
              options={LANGUAGE_OPTIONS}
              value={locale}
              onChange={setLocale}
            />
            <SectionHeader title={t('letter.listTitle')} />
          </View>
        }
        empty={<Text color="muted">{t('letter.empty')}</Text>}
        renderItem={({ item }) => (
          <LetterCard
            letter={item}
            disabled={isPending || !isOnline}
            onDownload={() => downloadLetter(item)}
            onRevoke={() => setLetterIdToRevoke(item.id)}
          />
        )}
      />
      <RevokeLetterSheet
        letterId={letterIdToRevoke}
        onClose={() => setLetterIdToRevoke(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, gap: 0 },
  header: { gap: spacing.md, paddingVertical: spacing.md },
});
