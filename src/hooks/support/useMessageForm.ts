import { zodResolver } from '@hookform/resolvers/zod';
import {
  newMessageSchema,
  ticketRoutes,
  type NewMessage,
} from '@orilla/contract/tickets';
import { useController, useForm, type FieldError } from 'react-hook-form';
import { useApi } from '../../contexts/ApiContext';
import { useTicketMutation } from './useTicketMutation';

interface MessageForm {
  text: string;
  setText(text: string): void;
  validationError: FieldError | undefined;
  sendError: Error | null;
  isSending: boolean;
  submitForm(): void;
}

/** The text stays in the field until the server has stored it. */
export function useMessageForm(ticketId: string): MessageForm {
  const api = useApi();
  const { control, getValues, handleSubmit, reset } = useForm<NewMessage>({
    resolver: zodResolver(newMessageSchema),
    defaultValues: { message: '' },
  });
  const { field, fieldState } = useController({ control, name: 'message' });
  const mutation = useTicketMutation<NewMessage>(body =>
    api.request(ticketRoutes.sendMessage, { params: { id: ticketId }, body }),
  );

  /** Keeps whatever was typed while `sentText` was being sent. */
  function removeSentText(sentText: string): void {
    reset({ message: getValues('message').replace(sentText, '').trimStart() });
  }

  return {
    text: field.value,
    setText: field.onChange,
    validationError: fieldState.error,
    sendError: mutation.error,
    isSending: mutation.isPending,
    submitForm: handleSubmit(draft =>
      mutation.mutate(draft, {
        onSuccess: () => removeSentText(draft.message),
      }),
    ),
  };
}
