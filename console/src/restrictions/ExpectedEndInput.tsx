import type { ReactElement } from 'react';
import TimestampInput from '../components/TimestampInput';

export default function ExpectedEndInput(): ReactElement {
  return (
    <TimestampInput
      source="expectedEndAt"
      label="Expected end"
      helperText="An estimate: it lasts until you end it"
    />
  );
}
