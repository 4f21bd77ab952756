import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRemainingSeconds } from '../../hooks/quote/useDeadline';
import { layout } from '../../theme';
import type { Deadline } from '../../utils/deadline';
import Button from '../Button';
import Text from '../Text';

interface ResendCodeButtonProps {
  availableAt: Deadline;
  loading: boolean;
  onPress(): void;
}

export default function ResendCodeButton({
  availableAt,
  ...buttonProps
}: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  const seconds = useRemainingSeconds(availableAt);

  if (seconds === 0) {
    return <Button variant="text" label={t('code.resend')} {...buttonProps} />;
  }
  return (
    <View style={styles.countdown}>
      <Text color="muted" align="center">
        {t('code.resendIn', { seconds })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: layout.touchTarget, justifyContent: 'center' },
});
