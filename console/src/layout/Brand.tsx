import { Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import markUrl from './mark.svg';

export default function Brand(): ReactElement {
  return (
    <Stack direction="row" spacing={1} alignItems="center">
      <img src={markUrl} alt="" width={36} height={36} />
      <Typography variant="h6" component="span">
        Orilla
      </Typography>
      <Typography color="textSecondary">Console</Typography>
    </Stack>
  );
}
