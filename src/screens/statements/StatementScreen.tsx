import { CURRENCIES, type Currency } from '@orilla/contract/currency';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionNotice from '../../components/auth/ConnectionNotice';
import Button from '../../components/Button';
import ChipGroup from '../../components/ChipGroup';
import DownloadProgress from '../../components/DownloadProgress';
import Notice from '../../components/Notice';
import PillSwitch from '../../components/PillSwitch';
import Screen from '../../components/Screen';
import SelectField from '../../components/SelectField';
import {
  useStatementDownload,
  type StatementFormat,
} from '../../hooks/statements/useStatementDownload';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLanguage } from '../../hooks/useLanguage';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { LANGUAGE_OPTIONS } from '../../i18n/languageNames';
import type { ScreenProps } from '../../navigation/types';
import { getPresetPeriod } from '../../utils/statementPeriods';
import PeriodFields from './PeriodFields';

const FORMATS: StatementFormat[] = ['pdf', 'csv'];

export default function StatementScreen({
  route,
}: ScreenProps<'Statement'>): ReactElement {
  const { t } = useTranslation(['statements', 'common']);
  const isOnline = useIsOnline();
  const [format, setFormat] = useState<StatementFormat>('pdf');
  const [wallet, setWallet] = useState<Currency | 'all'>(
    route.params?.currency ?? 'all',
  );
  const [period, setPeriod] = useState(() => getPresetPeriod('threeMonths'));
  const [locale, setLocale] = useState(useLanguage());
  const { byteCount, error, downloadStatement, cancelDownload } =
    useStatementDownload(format);
  const currency = wallet === 'all' ? undefined : wallet;

  return (
    <Screen
      title={t('title')}
      footer={
        byteCount === null ? (
          <>
            {error && <Notice tone="error" message={getErrorMessage(error)} />}
            <Button
              icon="tray-arrow-down"
              label={t('download')}
              disabled={!isOnline}
              onPress={() => downloadStatement({ ...period, currency, locale })}
            />
          </>
        ) : (
          <DownloadProgress byteCount={byteCount} onCancel={cancelDownload} />
        )
      }
    >
      <ConnectionNotice />
      <PillSwitch<StatementFormat>
        label={t('format')}
        options={FORMATS.map(value => ({
          value,
          label: t(`formats.${value}`),
        }))}
        value={format}
        onChange={setFormat}
      />
      <SelectField<typeof wallet>
        icon="wallet-outline"
        label={t('wallet')}
        options={[
          { value: 'all', label: t('allWallets') },
          ...CURRENCIES.map(value => ({
            value,
            label: t(`common:currencies.${value}`),
          })),
        ]}
        value={wallet}
        onChange={setWallet}
      />
      <PeriodFields period={period} onChange={setPeriod} />
      <ChipGroup
        label={t('language')}
        options={LANGUAGE_OPTIONS}
        value={locale}
        onChange={setLocale}
      />
    </Screen>
  );
}
