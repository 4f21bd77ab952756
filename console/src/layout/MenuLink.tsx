import {
  Chip,
  ListItemButton,
  ListItemIcon,
  ListItemText,
} from '@mui/material';
import type { ComponentType, ReactElement } from 'react';
import { NavLink } from 'react-router-dom';
import { formatAttentionCount } from '../overview/useAttentionItems';

interface MenuLinkProps {
  to: string;
  label: string;
  icon: ComponentType;
  attentionCount?: number;
}

export default function MenuLink({
  to,
  label,
  icon: Icon,
  attentionCount = 0,
}: MenuLinkProps): ReactElement {
  return (
    <ListItemButton
      component={NavLink}
      to={to}
      sx={{
        borderRadius: 1,
        py: 0.5,
        px: 1.5,
        color: 'text.secondary',
        '&.active': { bgcolor: 'background.paper', color: 'primary.main' },
      }}
    >
      <ListItemIcon sx={{ minWidth: 36, color: 'inherit' }}>
        <Icon />
      </ListItemIcon>
      <ListItemText primary={label} />
      {attentionCount > 0 && (
        <Chip
          size="small"
          color="secondary"
          label={formatAttentionCount(attentionCount)}
          sx={{ fontWeight: 600 }}
        />
      )}
    </ListItemButton>
  );
}
