import { Box, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

interface DetailProps {
  label: string;
  children: ReactNode;
}

/** A labelled value. Renders nothing without a value. */
export default function Detail({
  label,
  children,
}: DetailProps): ReactElement | null {
  if (children === null || children === undefined) {
    return null;
  }
  return (
    <Box component="dl" m={0}>
      <Typography component="dt" variant="caption" color="textSecondary">
        {label}
      </Typography>
      <Typography component="dd" variant="body2">
        {children}
      </Typography>
    </Box>
  );
}
