import { timestampSchema } from '@orilla/contract/common';
import type { ReactElement } from 'react';
import { DateTimeInput, type DateTimeInputProps } from 'react-admin';
import { createValidator } from '../validation';

const validateTimestamp = createValidator(
  timestampSchema.nullish(),
  'Enter a date and a time',
);

/** An optional time, typed in the browser's time zone. Its value is an ISO timestamp in UTC. */
export default function TimestampInput(
  props: DateTimeInputProps,
): ReactElement {
  return (
    <DateTimeInput
      {...props}
      size="medium"
      parse={localTime => new Date(localTime).toJSON()}
      validate={validateTimestamp}
    />
  );
}
