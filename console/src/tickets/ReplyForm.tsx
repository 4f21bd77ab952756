import { Button, Stack, TextField } from '@mui/material';
import {
  staffTicketRoutes,
  type StaffTicket,
} from '@orilla/contract/staff/tickets';
import { MAX_MESSAGE_LENGTH, type NewMessage } from '@orilla/contract/tickets';
import { useState, type KeyboardEvent, type ReactElement } from 'react';
import { sendRequest } from '../api/sendRequest';
import { useAction } from '../api/useAction';
import ErrorAlert from '../components/ErrorAlert';
import DiscardGuard from './DiscardGuard';

const EMPTY_DRAFT: NewMessage = { message: '' };

interface ReplyFormProps {
  ticket: StaffTicket;
}

export default function ReplyForm({ ticket }: ReplyFormProps): ReactElement {
  const params = { id: ticket.id };
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const answerAction = useAction(
    () => sendRequest(staffTicketRoutes.answerTicket, { params, body: draft }),
    'Reply sent',
  );
  const closeAction = useAction(
    () =>
      sendRequest(staffTicketRoutes.closeTicket, {
        params,
        body: { readMessageCount: ticket.messages.length },
      }),
    'Ticket closed',
  );
  const { length } = draft.message.trim();
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  const canSend = length > 0 && !isTooLong && !answerAction.isPending;

  function sendReply(): void {
    closeAction.reset();
    answerAction.mutate(undefined, { onSuccess: () => setDraft(EMPTY_DRAFT) });
  }

  function handleKeyDown({ key, ctrlKey, metaKey }: KeyboardEvent): void {
    if (key === 'Enter' && (ctrlKey || metaKey) && canSend) {
      sendReply();
    }
  }

  return (
    <Stack spacing={1.5} pt={1}>
      <TextField
        label="Reply"
        multiline
        minRows={4}
        maxRows={16}
        value={draft.message}
        // A retry keeps its id and an edit gets a new one.
        onChange={event =>
          setDraft({
            message: event.target.value,
            clientMessageId: crypto.randomUUID(),
          })
        }
        onKeyDown={handleKeyDown}
        error={isTooLong}
        helperText={
          isTooLong
            ? `Use at most ${MAX_MESSAGE_LENGTH} characters.`
            : 'Ctrl+Enter sends. The holder doesn’t see your name.'
        }
        slotProps={{ input: { readOnly: answerAction.isPending } }}
      />
      <ErrorAlert error={answerAction.error ?? closeAction.error} />
      <Stack direction="row" spacing={1.5} justifyContent="flex-end">
        {ticket.status !== 'closed' && (
          <Button
            variant="outlined"
            disabled={length > 0}
            loading={closeAction.isPending}
            onClick={() => closeAction.mutate()}
          >
            Close ticket
          </Button>
        )}
        <Button
          variant="contained"
          disabled={!canSend}
          loading={answerAction.isPending}
          onClick={sendReply}
        >
          Send reply
        </Button>
      </Stack>
      <DiscardGuard isDirty={length > 0} />
    </Stack>
  );
}
