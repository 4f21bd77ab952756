import type { ReactElement } from 'react';
import HolderLink from '../components/HolderLink';
import QueryView from '../components/QueryView';
import Section from '../components/Section';
import StatusBadge from '../components/StatusBadge';
import ProfileDetails from '../holders/ProfileDetails';
import { useHolder } from '../holders/useHolder';

interface CurrentProfileSectionProps {
  profileId: string;
}

export default function CurrentProfileSection({
  profileId,
}: CurrentProfileSectionProps): ReactElement {
  return (
    <QueryView query={useHolder(profileId)}>
      {holder => (
        <Section
          title="Current profile"
          actions={
            <>
              {holder.lockedAt && <StatusBadge status="locked" />}
              <HolderLink profileId={profileId} name={holder.fullName} />
            </>
          }
        >
          <ProfileDetails profile={holder} />
        </Section>
      )}
    </QueryView>
  );
}
