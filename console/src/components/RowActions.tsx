import { Stack } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

interface RowActionsProps {
  children: ReactNode;
}

export default function RowActions({
  children,
}: RowActionsProps): ReactElement {
  return (
    <Stack direction="row" spacing={1} justifyContent="end" my={-0.5}>
      {children}
    </Stack>
  );
}
