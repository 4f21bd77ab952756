import type { ReactElement } from 'react';
import RecordLink from './RecordLink';

export const ERASED_HOLDER_NAME = 'Deleted holder';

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
      label={name || ERASED_HOLDER_NAME}
    />
  );
}
