import { alpha, Chip, useTheme } from '@mui/material';
import type { ReactElement } from 'react';
import { formatEnumValue } from '../format';

type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'error';

const STATUS_TONES: Record<string, Tone> = {
  active: 'success',
  approved: 'success',
  completed: 'success',
  invited: 'info',
  scheduled: 'info',
  maintenance: 'warning',
  pending: 'warning',
  failed: 'error',
  frozen: 'error',
  locked: 'error',
  rejected: 'error',
};

interface StatusBadgeProps {
  status: string;
  label?: string;
  tone?: Tone;
}

export default function StatusBadge({
  status,
  label = formatEnumValue(status),
  tone = STATUS_TONES[status] ?? 'neutral',
}: StatusBadgeProps): ReactElement {
  const { palette } = useTheme();
  const color =
    tone === 'neutral' ? palette.text.secondary : palette[tone].main;
  return (
    <Chip
      component="span"
      size="small"
      label={label}
      sx={{ color, bgcolor: alpha(color, 0.1), fontWeight: 500 }}
    />
  );
}
