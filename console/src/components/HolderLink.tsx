import type { ReactElement } from 'react';
import RecordLink from './RecordLink';

interface HolderLinkProps {
  profileId: string;
  name: string | null;
}

export default function HolderLink({
  profileId,
  name,
}: HolderLinkProps): ReactElement {
  return (
    <RecordLink
      resource="holders"
      id={profileId}
      label={name || 'Deleted holder'}
    />
  );
}
