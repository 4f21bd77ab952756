import { Card, CssBaseline, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import Brand from '../layout/Brand';

interface SignInCardProps {
  title: string;
  children: ReactNode;
}

export default function SignInCard({
  title,
  children,
}: SignInCardProps): ReactElement {
  return (
    <Stack
      component="main"
      minHeight="100vh"
      alignItems="center"
      justifyContent="center"
      spacing={3}
      p={2}
    >
      <CssBaseline enableColorScheme />
      <Brand />
      <Card sx={{ width: '100%', maxWidth: 440 }}>
        <Stack spacing={2} p={4}>
          <Typography variant="h1">{title}</Typography>
          {children}
        </Stack>
      </Card>
    </Stack>
  );
}
