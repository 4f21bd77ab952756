import { Typography } from '@mui/material';
import type { ReactElement } from 'react';

interface EmptyStateProps {
  message: string;
}

export default function EmptyState({ message }: EmptyStateProps): ReactElement {
  return (
    <Typography color="textSecondary" align="center" px={3} py={6}>
      {message}
    </Typography>
  );
}
