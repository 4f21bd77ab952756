import { ticketTopicSchema } from '@orilla/contract/tickets';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import DiscardGuard from '../../components/DiscardGuard';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import SelectField from '../../components/SelectField';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import { useHasAccountAccess } from '../../hooks/support/useHasAccountAccess';
import { useNewTicketForm } from '../../hooks/support/useNewTicketForm';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { ScreenProps } from '../../navigation/types';
import { getMessageError } from './getMessageError';
import TicketLinkFields from './TicketLinkFields';

export default function NewTicketScreen({
  route,
  navigation,
}: ScreenProps<'NewTicket'>): ReactElement {
  const prefill = route.params ?? {};
  const { t } = useTranslation('support');
  const hasAccountAccess = useHasAccountAccess();
  const form = useNewTicketForm(prefill, ticket =>
    navigation.replace('Ticket', { ticketId: ticket.id }),
  );
  const topicOptions = ticketTopicSchema.options.map(value => ({
    value,
    label: t(`topics.${value}`),
  }));

  return (
    <Screen
      title={t('form.title')}
      footer={
        <>
          {form.error && (
            <Notice tone="error" message={getErrorMessage(form.error)} />
          )}
          <Button
            label={t('send')}
            loading={form.isSending}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <Controller
        control={form.control}
        name="topic"
        render={({ field, fieldState: { error } }) => (
          <SelectField
            label={t('form.topic')}
            placeholder={t('form.topicPlaceholder')}
            options={topicOptions}
            value={field.value}
            onChange={field.onChange}
            error={error && t('form.topicError')}
          />
        )}
      />
      <Controller
        control={form.control}
        name="message"
        render={({ field, fieldState: { error } }) => (
          <TextField
            ref={field.ref}
            label={t('message')}
            placeholder={t('form.messagePlaceholder')}
            hint={t('form.messageHint')}
            error={error && getMessageError(error, t)}
            value={field.value}
            onChangeText={field.onChange}
            multiline
            style={styles.message}
          />
        )}
      />
      {hasAccountAccess && (
        <TicketLinkFields
          control={form.control}
          prefilledTransactionId={prefill.transactionId}
        />
      )}
      <Text variant="caption" color="muted">
        {t('form.deviceNote', { model: form.deviceModel })}
      </Text>
      <DiscardGuard isDirty={form.hasMessage} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: 140, maxHeight: 220 },
});
