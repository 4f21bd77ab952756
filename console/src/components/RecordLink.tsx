import { Link } from '@mui/material';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router-dom';

interface RecordLinkProps {
  resource: string;
  id: string;
  label: string;
}

/** Links to a resource's `show` page, also from a table row with a click action of its own. */
export default function RecordLink({
  resource,
  id,
  label,
}: RecordLinkProps): ReactElement {
  return (
    <Link
      component={RouterLink}
      to={`/${resource}/${id}/show`}
      onClick={event => event.stopPropagation()}
    >
      {label}
    </Link>
  );
}
