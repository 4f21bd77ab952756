import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import DiscardGuard from '../../components/DiscardGuard';
import IconButton from '../../components/IconButton';
import Input from '../../components/Input';
import InputFrame from '../../components/InputFrame';
import Notice from '../../components/Notice';
import { useMessageForm } from '../../hooks/support/useMessageForm';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { layout, useTheme } from '../../theme';
import { getMessageError } from './getMessageError';

interface MessageComposerProps {
  ticketId: string;
}

export default function MessageComposer({
  ticketId,
}: MessageComposerProps): ReactElement {
  const { t } = useTranslation('support');
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const form = useMessageForm(ticketId);
  const hasText = form.text.trim() !== '';
  const errorText = form.validationError
    ? getMessageError(form.validationError, t)
    : form.sendError && getErrorMessage(form.sendError);

  return (
    <>
      {hasText && !!errorText && <Notice tone="error" message={errorText} />}
      <InputFrame focused={isFocused}>
        <Input
          aria-label={t('thread.composer')}
          placeholder={t('thread.composer')}
          value={form.text}
          onChangeText={form.setText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          multiline
          style={styles.input}
        />
        <View style={styles.action}>
          {form.isSending ? (
            <ActivityIndicator
              aria-label={t('thread.sending')}
              color={colors.muted}
            />
          ) : (
            <IconButton
              variant="accent"
              icon="arrow-up"
              label={t('send')}
              disabled={!hasText}
              onPress={form.submitForm}
            />
          )}
        </View>
      </InputFrame>
      <DiscardGuard isDirty={hasText} />
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: layout.touchTarget, maxHeight: 132 },
  action: { width: layout.touchTarget },
});
