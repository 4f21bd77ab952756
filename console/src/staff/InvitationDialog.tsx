import {
  Alert,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
  Stack,
  TextField,
} from '@mui/material';
import {
  ENROLMENT_LIFETIME_HOURS,
  type Invitation,
} from '@orilla/contract/staff/members';
import type { ReactElement } from 'react';
import { useNotify } from 'react-admin';

interface InvitationDialogProps {
  invitation: Invitation;
  onClose(): void;
}

export default function InvitationDialog({
  invitation: { member, enrolmentPath },
  onClose,
}: InvitationDialogProps): ReactElement {
  const notify = useNotify();
  const enrolmentUrl = window.location.origin + enrolmentPath;

  async function copyLink(): Promise<void> {
    await navigator.clipboard.writeText(enrolmentUrl);
    notify('Link copied');
  }

  return (
    <Dialog open>
      <DialogTitle>Give this link to {member.fullName}</DialogTitle>
      <DialogContent>
        <Stack spacing={2.5}>
          <DialogContentText>
            It sets up their authenticator app, works for{' '}
            {ENROLMENT_LIFETIME_HOURS} hours, and isn’t shown again.
          </DialogContentText>
          <TextField
            label="Enrolment link"
            value={enrolmentUrl}
            multiline
            slotProps={{ input: { readOnly: true } }}
          />
          <Alert severity="warning">
            Don’t e-mail it. Their mailbox would then be enough to sign in.
          </Alert>
        </Stack>
      </DialogContent>
      <DialogActions>
        <Button onClick={onClose}>Done</Button>
        <Button variant="contained" onClick={copyLink}>
          Copy link
        </Button>
      </DialogActions>
    </Dialog>
  );
}
