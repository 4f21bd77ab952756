import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type TextInputProps,
} from 'react-native';
import { useDigitEntry } from '../../hooks/auth/useDigitEntry';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { hasErrorCode } from '../../services/hasErrorCode';
import { spacing, useTheme } from '../../theme';
import CodeBoxes from '../CodeBoxes';
import Input from '../Input';
import Keypad from '../Keypad';
import Notice from '../Notice';
import Text from '../Text';

const INPUT_PROPS = {
  // The system keyboard is what offers a received code for autofill.
  code: { autoComplete: 'one-time-code' },
  pin: {
    autoComplete: 'off',
    secureTextEntry: true,
    showSoftInputOnFocus: false,
    contextMenuHidden: true,
  },
} satisfies Record<string, TextInputProps>;

interface DigitEntryProps {
  variant: keyof typeof INPUT_PROPS;
  /** Shown until a digit is entered. */
  initialErrorMessage?: string;
  extraKey?: ComponentProps<typeof Keypad>['extraKey'];
  /** What the holder can still do while the PIN is locked. */
  lockedActions?: ReactNode;
  /** Called on the sixth digit. A rejection is shown and clears the digits. */
  onSubmit(digits: string): unknown;
}

export default function DigitEntry({
  variant,
  initialErrorMessage,
  extraKey,
  lockedActions,
  onSubmit,
}: DigitEntryProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { colors } = useTheme();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { digits, error, isSubmitted, setText, appendDigit, deleteDigit } =
    useDigitEntry(onSubmit);
  const label = t(`${variant}.label`);
  const errorMessage = error ? getErrorMessage(error) : initialErrorMessage;
  const hasError = digits === '' && errorMessage !== undefined;
  useAnnouncement(errorMessage);

  if (hasErrorCode(error, 'pin_locked')) {
    return (
      <View style={styles.locked}>
        <Notice
          tone="warning"
          icon="lock-clock"
          title={t('pin.locked')}
          message={errorMessage}
          action={{ label: t('common:retry'), onPress: () => setText('') }}
        />
        {lockedActions}
      </View>
    );
  }

  return (
    <View style={styles.entry}>
      <View>
        <CodeBoxes
          value={digits}
          label={label}
          secure={variant === 'pin'}
          invalid={hasError}
        />
        <Input
          {...INPUT_PROPS[variant]}
          aria-label={label}
          value={digits}
          onChangeText={setText}
          keyboardType="number-pad"
          autoFocus
          caretHidden
          style={styles.input}
        />
      </View>
      <View style={styles.status}>
        {isSubmitted && (
          <ActivityIndicator
            aria-label={t('common:loading')}
            color={colors.muted}
          />
        )}
        {hasError && (
          <Text role="alert" variant="label" color="error" align="center">
            {errorMessage}
          </Text>
        )}
      </View>
      {(variant === 'pin' || !isKeyboardVisible) && (
        <Keypad
          disabled={isSubmitted}
          extraKey={extraKey}
          onDigit={appendDigit}
          onDelete={deleteDigit}
          onClear={() => setText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1 },
  locked: { flexGrow: 1, gap: spacing.md },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, color: 'transparent', opacity: 0.02 },
  status: {
    flexGrow: 1,
    minHeight: 44,
    paddingVertical: spacing.sm + spacing.xs,
  },
});
