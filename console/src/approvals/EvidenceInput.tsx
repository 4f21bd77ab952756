import { evidenceSchema } from '@orilla/contract/staff/corrections';
import type { ReactElement } from 'react';
import { TextInput } from 'react-admin';
import { createValidator } from '../validation';

const validateEvidence = createValidator(
  evidenceSchema,
  `Enter a reference of up to ${evidenceSchema.maxLength} characters`,
);

export default function EvidenceInput(): ReactElement {
  return (
    <TextInput
      source="evidence"
      label="Evidence"
      helperText="A case or bank reference for the approver. It is kept for good, so leave out personal data."
      validate={validateEvidence}
      autoComplete="off"
      margin="normal"
    />
  );
}
