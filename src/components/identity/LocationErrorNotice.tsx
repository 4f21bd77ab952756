import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/DeviceContext';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { LocationError } from '../../services/readLocation';
import Notice from '../Notice';

interface LocationErrorNoticeProps {
  /** From reading the position, or from the request that carries it. */
  error: Error;
}

export default function LocationErrorNotice({
  error,
}: LocationErrorNoticeProps): ReactElement {
  const { t } = useTranslation('identity');
  const { permissions } = useDevice();

  if (!(error instanceof LocationError)) {
    return <Notice tone="error" message={getErrorMessage(error)} />;
  }
  return (
    <Notice
      tone="error"
      icon="map-marker-off-outline"
      message={t(`location.errors.${error.reason}`)}
      action={{ label: t('openSettings'), onPress: permissions.openSettings }}
    />
  );
}
