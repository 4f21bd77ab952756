import { Card, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

interface SectionProps {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

export default function Section({
  title,
  actions,
  children,
}: SectionProps): ReactElement {
  return (
    <Card component="section" aria-label={title}>
      <Stack spacing={2} p={3}>
        <Stack direction="row" spacing={1} alignItems="center" flexWrap="wrap">
          <Typography variant="h2" flexGrow={1}>
            {title}
          </Typography>
          {actions}
        </Stack>
        {children}
      </Stack>
    </Card>
  );
}
