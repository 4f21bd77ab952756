import {
  newStaffMemberSchema,
  staffMemberRoutes,
  type Invitation,
  type NewStaffMember,
} from '@orilla/contract/staff/members';
import type { ReactElement } from 'react';
import { RadioButtonGroupInput, TextInput } from 'react-admin';
import { sendRequest } from '../api/sendRequest';
import ActionButton from '../components/ActionButton';
import { formatEnumValue } from '../format';
import { createValidator } from '../validation';

const { fullName, email, role } = newStaffMemberSchema.shape;

interface InviteButtonProps {
  onInvite(invitation: Invitation): void;
}

export default function InviteButton({
  onInvite,
}: InviteButtonProps): ReactElement {
  return (
    <ActionButton<NewStaffMember>
      label="Add staff member"
      variant="primary"
      title="Add a staff member"
      confirmLabel="Create link"
      defaultValues={{ role: 'agent' }}
      onSubmit={body =>
        sendRequest(staffMemberRoutes.inviteMember, { body }).then(onInvite)
      }
    >
      <TextInput
        source="fullName"
        label="Full name"
        validate={createValidator(fullName, 'Enter their name')}
        autoFocus
      />
      <TextInput
        source="email"
        label="Work e-mail"
        type="email"
        validate={createValidator(email, 'Enter an e-mail address')}
      />
      <RadioButtonGroupInput
        source="role"
        choices={role.options.map(id => ({ id, name: formatEnumValue(id) }))}
      />
    </ActionButton>
  );
}
