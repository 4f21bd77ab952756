import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import NewPinStep from '../../components/auth/NewPinStep';
import RequestSentStep from '../../components/security/RequestSentStep';
import { usePinReset } from '../../hooks/security/usePinReset';
import { useDateFormat } from '../../hooks/useDateFormat';
import ResetCodesStep from './ResetCodesStep';

export default function ResetPinScreen(): ReactElement {
  const { t } = useTranslation('security');
  const { formatAbsoluteDateTime } = useDateFormat();
  const reset = usePinReset();

  if (reset.nextChannel) {
    return <ResetCodesStep reset={reset} channel={reset.nextChannel} />;
  }
  if (!reset.effectiveAt) {
    return (
      <NewPinStep
        header={{ title: t('reset.header') }}
        onChosen={reset.requestReset}
      />
    );
  }
  return (
    <RequestSentStep
      title={t('reset.sentTitle')}
      message={t('reset.sentMessage', {
        time: formatAbsoluteDateTime(reset.effectiveAt),
      })}
    />
  );
}
