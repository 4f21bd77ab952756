import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionNotice from '../../components/auth/ConnectionNotice';
import FormHeading from '../../components/auth/FormHeading';
import Button from '../../components/Button';
import DownloadProgress from '../../components/DownloadProgress';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import { useDataExport } from '../../hooks/privacy/useDataExport';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/getErrorMessage';

const CONTENTS = [
  { name: 'identity', icon: 'card-account-details-outline' },
  { name: 'money', icon: 'wallet-outline' },
  { name: 'messages', icon: 'message-text-outline' },
  { name: 'security', icon: 'shield-lock-outline' },
] as const;

export default function DownloadDataScreen(): ReactElement {
  const { t } = useTranslation('privacy');
  const isOnline = useIsOnline();
  const { byteCount, isPending, error, exportData, cancelDownload } =
    useDataExport();

  return (
    <Screen
      title={t('export.title')}
      footer={
        byteCount === null ? (
          <>
            {error && <Notice tone="error" message={getErrorMessage(error)} />}
            <Button
              icon="tray-arrow-down"
              label={t('export.action')}
              loading={isPending}
              disabled={!isOnline}
              onPress={exportData}
            />
          </>
        ) : (
          <DownloadProgress byteCount={byteCount} onCancel={cancelDownload} />
        )
      }
    >
      <FormHeading title={t('export.heading')} message={t('export.message')} />
      <ConnectionNotice />
      <Notice tone="warning" message={t('export.warning')} />
      <ListGroup>
        {CONTENTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`export.contents.${name}.title`)}
            subtitle={t(`export.contents.${name}.message`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
