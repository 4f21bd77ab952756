import { Box } from '@mui/material';
import type { ReactElement } from 'react';
import { formatDateTime } from '../format';

interface TimestampProps {
  value: string | null;
}

export default function Timestamp({ value }: TimestampProps): ReactElement {
  if (!value) {
    return <>—</>;
  }
  return (
    <Box component="time" dateTime={value} title={value} whiteSpace="nowrap">
      {formatDateTime(value)}
    </Box>
  );
}
