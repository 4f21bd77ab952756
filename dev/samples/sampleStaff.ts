import type { NewStaffMember } from '@orilla/contract/staff/members';

export const SAMPLE_AGENT: NewStaffMember = {
  email: 'agent@example.com',
  fullName: 'Bruno Muestra',
  role: 'agent',
};

export const SAMPLE_STAFF: NewStaffMember[] = [
  { email: 'admin@example.com', fullName: 'Alba Ejemplo', role: 'admin' },
  SAMPLE_AGENT,
];
