import MenuIcon from '@mui/icons-material/Menu';
import {
  Box,
  CssBaseline,
  Drawer,
  IconButton,
  Stack,
  ThemeProvider,
  useMediaQuery,
} from '@mui/material';
import { useState, type ReactElement, type ReactNode } from 'react';
import { darkTheme } from '../theme/themes';
import Brand from './Brand';
import Sidebar from './Sidebar';

const SIDEBAR_WIDTH = 252;

interface ConsoleLayoutProps {
  children: ReactNode;
}

export default function ConsoleLayout({
  children,
}: ConsoleLayoutProps): ReactElement {
  const isWide = useMediaQuery(darkTheme.breakpoints.up('md'), { noSsr: true });
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <Box display="flex">
      <CssBaseline enableColorScheme />
      <ThemeProvider theme={darkTheme}>
        <Drawer
          variant={isWide ? 'permanent' : 'temporary'}
          open={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
          sx={{ width: SIDEBAR_WIDTH }}
          slotProps={{
            paper: {
              'aria-label': isWide ? undefined : 'Menu',
              sx: { width: SIDEBAR_WIDTH, bgcolor: 'background.default' },
            },
          }}
        >
          <Sidebar onNavigate={() => setIsMenuOpen(false)} />
        </Drawer>
      </ThemeProvider>
      <Box
        component="main"
        flex={1}
        minWidth={0}
        maxWidth={1320}
        mx="auto"
        p={isWide ? 4 : 2}
      >
        {!isWide && (
          <Stack direction="row" justifyContent="space-between" mb={2}>
            <Brand />
            <IconButton
              size="large"
              aria-label="Open menu"
              onClick={() => setIsMenuOpen(true)}
            >
              <MenuIcon />
            </IconButton>
          </Stack>
        )}
        {children}
      </Box>
    </Box>
  );
}
