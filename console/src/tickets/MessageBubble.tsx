import { alpha, Stack, Typography } from '@mui/material';
import type { StaffTicketMessage } from '@orilla/contract/staff/tickets';
import type { ReactElement } from 'react';
import Timestamp from '../components/Timestamp';

interface MessageBubbleProps {
  message: StaffTicketMessage;
}

export default function MessageBubble({
  message: { author, staffName, body, at },
}: MessageBubbleProps): ReactElement {
  const isFromHolder = author === 'user';

  return (
    <Stack spacing={0.5} alignItems={isFromHolder ? 'flex-start' : 'flex-end'}>
      <Typography variant="caption" color="textSecondary">
        {isFromHolder ? 'Holder' : (staffName ?? 'Automatic message')} ·{' '}
        <Timestamp value={at} />
      </Typography>
      <Typography
        sx={({ palette }) => ({
          maxWidth: '85%',
          px: 2,
          py: 1.25,
          borderRadius: '16px',
          bgcolor: isFromHolder
            ? palette.action.hover
            : alpha(palette.info.main, 0.1),
          whiteSpace: 'pre-wrap',
          overflowWrap: 'anywhere',
        })}
      >
        {body}
      </Typography>
    </Stack>
  );
}
