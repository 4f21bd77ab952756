import { zodResolver } from '@hookform/resolvers/zod';
import {
  newTicketSchema,
  ticketRoutes,
  type NewTicket,
  type SupportTicket,
  type TicketTopic,
} from '@orilla/contract/tickets';
import { useForm, type Control } from 'react-hook-form';
import { useApi } from '../../contexts/ApiContext';
import { useDevice } from '../../contexts/DeviceContext';
import { useTicketMutation } from './useTicketMutation';

export interface TicketPrefill {
  topic?: TicketTopic;
  walletId?: string;
  transactionId?: string;
}

interface NewTicketForm {
  control: Control<NewTicket>;
  deviceModel: string;
  hasMessage: boolean;
  isSending: boolean;
  error: Error | null;
  submitForm(): void;
}

export function useNewTicketForm(
  { topic, walletId, transactionId }: TicketPrefill,
  onCreated: (ticket: SupportTicket) => void,
): NewTicketForm {
  const api = useApi();
  const deviceModel = useDevice().deviceInfo.getModel();
  const { control, formState, handleSubmit } = useForm<NewTicket>({
    resolver: zodResolver(newTicketSchema),
    defaultValues: {
      topic,
      message: '',
      linkedWalletId: walletId,
      linkedTransactionId: transactionId,
    },
  });
  const mutation = useTicketMutation<NewTicket>(body =>
    api.request(ticketRoutes.createTicket, { body }),
  );

  return {
    control,
    deviceModel,
    hasMessage: !!formState.dirtyFields.message,
    isSending: mutation.isPending,
    error: mutation.error,
    submitForm: handleSubmit(values =>
      mutation.mutate({ ...values, deviceModel }, { onSuccess: onCreated }),
    ),
  };
}
