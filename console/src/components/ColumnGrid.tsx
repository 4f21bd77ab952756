import { Box } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

interface ColumnGridProps {
  minColumnWidth?: number;
  children: ReactNode;
}

export default function ColumnGrid({
  minColumnWidth = 220,
  children,
}: ColumnGridProps): ReactElement {
  return (
    <Box
      display="grid"
      gap={2}
      gridTemplateColumns={`repeat(auto-fill, minmax(min(${minColumnWidth}px, 100%), 1fr))`}
    >
      {children}
    </Box>
  );
}
