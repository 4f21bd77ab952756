import { Tab, Tabs } from '@mui/material';
import type { ReactElement } from 'react';
import { useSearchParams } from 'react-router-dom';
import { HOLDER_TABS } from './holderTabs';

interface HolderTabPanelProps {
  profileId: string;
}

export default function HolderTabPanel({
  profileId,
}: HolderTabPanelProps): ReactElement {
  const [searchParams, setSearchParams] = useSearchParams();
  const selectedTab =
    HOLDER_TABS.find(({ label }) => label === searchParams.get('tab')) ??
    HOLDER_TABS[0];

  return (
    <>
      <Tabs
        value={selectedTab.label}
        onChange={(_event, tab) => setSearchParams({ tab }, { replace: true })}
        variant="scrollable"
        sx={{ borderBottom: 1, borderColor: 'divider' }}
      >
        {HOLDER_TABS.map(({ label }) => (
          <Tab key={label} value={label} label={label} />
        ))}
      </Tabs>
      <div role="tabpanel" aria-label={selectedTab.label}>
        <selectedTab.component key={profileId} profileId={profileId} />
      </div>
    </>
  );
}
