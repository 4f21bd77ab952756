import ContrastIcon from '@mui/icons-material/Contrast';
import LogoutIcon from '@mui/icons-material/Logout';
import DashboardIcon from '@mui/icons-material/SpaceDashboardOutlined';
import { Box, IconButton, Stack, Tooltip, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { useGetIdentity, useLogout, useTheme } from 'react-admin';
import { formatEnumValue } from '../format';
import { useAttentionItems } from '../overview/useAttentionItems';
import { isForAdmins, RESOURCES } from '../resources';
import Brand from './Brand';
import MenuLink from './MenuLink';

interface SidebarProps {
  onNavigate(): void;
}

export default function Sidebar({ onNavigate }: SidebarProps): ReactElement {
  const { identity } = useGetIdentity();
  const { data: attentionItems = [] } = useAttentionItems();
  const [theme, setTheme] = useTheme();
  const logout = useLogout();

  function getAttentionCount(resource: string): number {
    return attentionItems
      .filter(item => item.resource === resource)
      .reduce((total, item) => total + item.count, 0);
  }

  return (
    <Stack spacing={2} p={1.5} flex={1}>
      <Box p={1}>
        <Brand />
      </Box>
      <Box component="nav" flex={1} onClick={onNavigate}>
        <MenuLink to="/" label="Overview" icon={DashboardIcon} />
        {RESOURCES.map(
          ({ name, menu }) =>
            menu &&
            (!isForAdmins(name) || identity?.role === 'admin') && (
              <MenuLink
                key={name}
                to={`/${name}`}
                {...menu}
                attentionCount={getAttentionCount(name)}
              />
            ),
        )}
      </Box>
      <Stack direction="row" alignItems="center" pl={1.5}>
        <Box flex={1} minWidth={0}>
          <Typography variant="body2" fontWeight={500} noWrap>
            {identity?.fullName}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {identity && formatEnumValue(identity.role)}
          </Typography>
        </Box>
        <Tooltip title="Switch theme">
          <IconButton
            onClick={() => setTheme(theme === 'dark' ? 'light' : 'dark')}
          >
            <ContrastIcon />
          </IconButton>
        </Tooltip>
        <Tooltip title="Sign out">
          <IconButton onClick={() => logout()}>
            <LogoutIcon />
          </IconButton>
        </Tooltip>
      </Stack>
    </Stack>
  );
}
