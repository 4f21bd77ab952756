import {
  MAX_STATUS_MESSAGE_LENGTH,
  statusTextSchema,
} from '@orilla/contract/staff/restrictions';
import type { ReactElement } from 'react';
import { TextInput } from 'react-admin';
import { createValidator } from '../validation';

const validateText = createValidator(
  statusTextSchema,
  `Write a message of up to ${MAX_STATUS_MESSAGE_LENGTH} characters`,
);

export default function MessageInputs(): ReactElement {
  return (
    <>
      <TextInput
        source="message.en"
        label="Message in English"
        validate={validateText}
        multiline
        minRows={2}
      />
      <TextInput
        source="message.es"
        label="Message in Spanish"
        lang="es"
        validate={validateText}
        multiline
        minRows={2}
      />
    </>
  );
}
