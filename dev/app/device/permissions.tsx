import type { Permissions } from '../../../src/services/DeviceServices';
import { openDialog } from './openDialog';
import { phoneSettingsStore } from './phoneSettingsStore';
import SystemDialog from './SystemDialog';

export const permissions: Permissions = {
  requestPermission: async name =>
    phoneSettingsStore.getState()[`${name}Permission`],

  async openSettings() {
    const isAllowed = await openDialog<boolean>(close => (
      <SystemDialog
        title="Phone settings"
        confirmLabel="Allow"
        cancelLabel="Don’t allow"
        onConfirm={() => close(true)}
        onCancel={() => close(false)}
      >
        <p>Let Orilla use the camera and your location?</p>
      </SystemDialog>
    ));
    if (isAllowed) {
      phoneSettingsStore.setState({
        cameraPermission: 'granted',
        locationPermission: 'granted',
      });
    }
  },
};
