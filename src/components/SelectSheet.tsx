import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../theme';
import type { Option } from '../types/Option';
import { matchesSearch } from '../utils/matchesSearch';
import EmptyState from './EmptyState';
import ListRow from './ListRow';
import SearchBar from './SearchBar';
import Sheet from './Sheet';

const MIN_SEARCHABLE_OPTION_COUNT = 10;

export interface SelectOption<Value> extends Option<Value> {
  description?: string;
  left?: ReactNode;
  disabled?: boolean;
}

interface SelectSheetProps<Value> {
  visible: boolean;
  title: string;
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  /** `onClose` is called after it. */
  onSelect(value: Value): void;
  onClose(): void;
}

export default function SelectSheet<Value extends string>({
  visible,
  title,
  options,
  value,
  onSelect,
  onClose,
}: SelectSheetProps<Value>): ReactElement {
  const { t } = useTranslation('common');
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const matchingOptions = searchText
    ? options.filter(({ label, description = '' }) =>
        matchesSearch(`${label} ${description}`, searchText),
      )
    : options;

  function selectOption(option: SelectOption<Value>): void {
    onSelect(option.value);
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={title}
      scrollable={false}
      fullHeight={isSearchable}
      onClose={onClose}
      onHidden={() => setSearchText('')}
    >
      {isSearchable && (
        <SearchBar value={searchText} onChangeText={setSearchText} />
      )}
      <FlatList
        data={matchingOptions}
        keyExtractor={option => option.value}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        style={styles.list}
        contentContainerStyle={styles.listContent}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('noResults.title')}
            message={t('noResults.message')}
          />
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.label}
            subtitle={item.description}
            left={item.left}
            disabled={item.disabled}
            selected={item.value === value}
            onPress={() => selectOption(item)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Moves the sheet's padding inside the scrolling area.
  list: { marginHorizontal: -spacing.md, marginBottom: -spacing.md },
  listContent: { paddingBottom: spacing.md },
});
