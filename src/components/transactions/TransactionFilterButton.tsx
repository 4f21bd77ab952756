import { CURRENCIES } from '@orilla/contract/currency';
import {
  transactionTypeSchema,
  type TransactionFilter,
} from '@orilla/contract/transactions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../Button';
import ChipGroup from '../ChipGroup';
import IconButton from '../IconButton';
import Sheet from '../Sheet';

interface TransactionFilterButtonProps {
  filter: TransactionFilter;
  onChange(filter: TransactionFilter): void;
  showCurrencies?: boolean;
}

/** A header button that opens the type and currency filters. */
export default function TransactionFilterButton({
  filter,
  onChange,
  showCurrencies = true,
}: TransactionFilterButtonProps): ReactElement {
  const { t } = useTranslation('activity');
  const [isOpen, setIsOpen] = useState(false);
  const typeOptions = [
    { value: undefined, label: t('filter.allTypes') },
    ...transactionTypeSchema.options.map(value => ({
      value,
      label: t(`filter.types.${value}`),
    })),
  ];
  const currencyOptions = [
    { value: undefined, label: t('filter.allCurrencies') },
    ...CURRENCIES.map(value => ({ value, label: value })),
  ];

  return (
    <>
      <IconButton
        icon="tune-variant"
        label={t('filter.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('filter.title')}
        onClose={() => setIsOpen(false)}
        footer={
          <Button
            label={t('filter.showResults')}
            onPress={() => setIsOpen(false)}
          />
        }
      >
        {showCurrencies && (
          <ChipGroup
            label={t('filter.currency')}
            options={currencyOptions}
            value={filter.currency}
            onChange={currency => onChange({ ...filter, currency })}
          />
        )}
        <ChipGroup
          label={t('filter.type')}
          options={typeOptions}
          value={filter.type}
          onChange={type => onChange({ ...filter, type })}
        />
      </Sheet>
    </>
  );
}
