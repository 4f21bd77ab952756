import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { hasErrorCode } from '../../services/hasErrorCode';
import Notice from '../Notice';

interface RefusalNoticeProps {
  error: unknown;
}

/** Shows an error, with a link to verification if that would resolve it. */
export default function RefusalNotice({
  error,
}: RefusalNoticeProps): ReactElement {
  const { t } = useTranslation('identity');
  const navigation = useNavigation();
  const action = hasErrorCode(
    error,
    'unverified_limit_exceeded',
    'kyc_required',
  )
    ? { label: t('verify'), onPress: () => navigation.navigate('Identity') }
    : undefined;

  return (
    <Notice tone="error" message={getErrorMessage(error)} action={action} />
  );
}
