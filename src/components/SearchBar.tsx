import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOptimisticValue } from '../hooks/useOptimisticValue';
import IconButton from './IconButton';
import Input from './Input';
import InputFrame from './InputFrame';

const MAX_SEARCH_LENGTH = 100;

interface SearchBarProps {
  value: string;
  onChangeText(text: string): void;
  placeholder?: string;
  autoFocus?: boolean;
}

export default function SearchBar({
  value,
  onChangeText,
  placeholder,
  autoFocus,
}: SearchBarProps): ReactElement {
  const { t } = useTranslation('common');
  const [isFocused, setIsFocused] = useState(false);
  const [text, changeText] = useOptimisticValue(value, onChangeText);
  const label = placeholder ?? t('search');

  return (
    <InputFrame icon="magnify" focused={isFocused}>
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={text}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
      />
      {text !== '' && (
        <IconButton
          icon="close"
          label={t('clearSearch')}
          onPress={() => changeText('')}
        />
      )}
    </InputFrame>
  );
}
