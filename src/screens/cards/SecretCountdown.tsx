import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Text from '../../components/Text';
import { useRemainingSeconds } from '../../hooks/quote/useDeadline';
import type { Deadline } from '../../utils/deadline';

interface SecretCountdownProps {
  deadline: Deadline;
  onExpire(): void;
}

export default function SecretCountdown({
  deadline,
  onExpire,
}: SecretCountdownProps): ReactElement {
  const { t } = useTranslation('cards');
  const seconds = useRemainingSeconds(deadline);

  useEffect(() => {
    if (seconds === 0) {
      onExpire();
    }
  }, [seconds, onExpire]);

  return (
    <Text variant="caption" color="muted" align="center">
      {t('secretCountdown', { seconds })}
    </Text>
  );
}
