import { CURRENCIES, type Currency } from '@orilla/contract/currency';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CurrencyIcon from '../../components/CurrencyIcon';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import GetPaidRow from '../getPaid/GetPaidRow';

interface DepositCurrencyPickerProps {
  onSelect(currency: Currency): void;
}

export default function DepositCurrencyPicker({
  onSelect,
}: DepositCurrencyPickerProps): ReactElement {
  const { t } = useTranslation(['deposit', 'common']);

  return (
    <Screen title={t('title')}>
      <Text role="heading" variant="heading">
        {t('chooseCurrency')}
      </Text>
      <ListGroup>
        {CURRENCIES.map(currency => (
          <ListRow
            key={currency}
            title={t(`common:currencies.${currency}`)}
            subtitle={t(`currencyHints.${currency}`)}
            left={<CurrencyIcon currency={currency} />}
            onPress={() => onSelect(currency)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <GetPaidRow />
      </ListGroup>
    </Screen>
  );
}
