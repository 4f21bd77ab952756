import { Box, Skeleton } from '@mui/material';
import type { ReactElement } from 'react';

const LINE_WIDTHS = ['100%', '100%', '100%', '60%'];

export default function LoadingState(): ReactElement {
  return (
    <Box role="progressbar" aria-label="Loading">
      {LINE_WIDTHS.map((width, index) => (
        <Skeleton
          key={index}
          width={width}
          height={40}
          sx={{ bgcolor: 'divider' }}
        />
      ))}
    </Box>
  );
}
