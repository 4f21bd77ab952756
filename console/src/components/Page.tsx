import BackIcon from '@mui/icons-material/ChevronLeft';
import { Box, Link, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { Link as RouterLink } from 'react-router-dom';

export interface BackLink {
  to: string;
  label: string;
}

interface PageProps {
  title: string;
  subtitle?: ReactNode;
  backLink?: BackLink;
  actions?: ReactNode;
  children?: ReactNode;
}

export default function Page({
  title,
  subtitle,
  backLink,
  actions,
  children,
}: PageProps): ReactElement {
  return (
    <Stack spacing={3}>
      <Stack
        component="header"
        direction="row"
        spacing={1.5}
        alignItems="center"
        flexWrap="wrap"
      >
        <Box flex="1 1 280px">
          {backLink && (
            <Link
              component={RouterLink}
              to={backLink.to}
              color="textSecondary"
              variant="body2"
              display="inline-flex"
              ml={-0.75}
              mb={1}
            >
              <BackIcon fontSize="small" />
              {backLink.label}
            </Link>
          )}
          <Typography variant="h1">{title}</Typography>
          {subtitle && (
            <Typography component="div" color="textSecondary" mt={0.75}>
              {subtitle}
            </Typography>
          )}
        </Box>
        {actions}
      </Stack>
      {children}
    </Stack>
  );
}
