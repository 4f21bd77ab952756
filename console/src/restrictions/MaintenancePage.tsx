import type { ReactElement } from 'react';
import Page from '../components/Page';
import RestrictionTables from './RestrictionTables';
import StartMaintenanceButton from './StartMaintenanceButton';

export default function MaintenancePage(): ReactElement {
  return (
    <Page
      title="Maintenance and freezes"
      subtitle="Pause a whole currency here, or one wallet from its holder’s page."
      actions={<StartMaintenanceButton />}
    >
      <RestrictionTables />
    </Page>
  );
}
