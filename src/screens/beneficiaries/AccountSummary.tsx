import {
  getPayableCurrencies,
  type ValidAccount,
} from '@orilla/contract/accounts/account';
import { getBankName } from '@orilla/contract/accounts/bankNames';
import {
  getAccountLabel,
  groupAccountRef,
  isAlias,
  NETWORK_NAMES,
} from '@orilla/contract/accounts/format';
import { getCountryName } from '@orilla/contract/countryNames';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Amount from '../../components/Amount';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import RoundIcon from '../../components/RoundIcon';
import Text from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLanguage } from '../../hooks/useLanguage';
import { layout } from '../../theme';

interface AccountSummaryProps {
  parsedAccount: ValidAccount;
}

export default function AccountSummary({
  parsedAccount,
}: AccountSummaryProps): ReactElement {
  const { t } = useTranslation('beneficiaries');
  const language = useLanguage();
  const { account, amount, currency } = parsedAccount;
  const network = account.network && NETWORK_NAMES[account.network];
  const title = network
    ? t('summary.address', { network })
    : (getBankName(account) ?? t('summary.bankAccount'));
  const subtitle = [
    getAccountLabel(account),
    account.country && getCountryName(account.country, language),
    getPayableCurrencies(parsedAccount).join(', '),
  ]
    .filter(Boolean)
    .join(' · ');
  useAnnouncement(`${title}. ${subtitle}`);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {isAlias(account) ? (
          <RoundIcon icon="at" tone="info" />
        ) : (
          <RoundIcon icon="check" tone="success" />
        )}
        <View style={styles.titles}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        </View>
      </View>
      <Text variant="bodyMedium">{groupAccountRef(account)}</Text>
      {isAlias(account) && (
        <Text variant="caption" color="muted">
          {t('summary.aliasNote')}
        </Text>
      )}
      {!!network && (
        <Text variant="caption" color="warning">
          {t('summary.networkNote', { network })}
        </Text>
      )}
      {!!amount && currency && (
        <DetailRow
          variant="total"
          label={t('summary.requestedAmount')}
          value={
            <Amount amount={amount} currency={currency} variant="subheading" />
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: layout.rowGap },
  header: { flexDirection: 'row', alignItems: 'center', gap: layout.rowGap },
  titles: { flex: 1 },
});
