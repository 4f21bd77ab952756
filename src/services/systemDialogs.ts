import type { DeviceServices } from './DeviceServices';

let pendingCallCount = 0;

/** Android reports the app as in the background while the system shows a dialog for it. */
export function isSystemDialogOpen(): boolean {
  return pendingCallCount > 0;
}

/** Every method of `service` must be asynchronous, or have no result. */
function trackCalls<Service extends object>(service: Service): Service {
  const methods = Object.entries(service).map(([name, method]) => [
    name,
    async (...parameters: unknown[]) => {
      pendingCallCount += 1;
      try {
        return await method.apply(service, parameters);
      } finally {
        pendingCallCount -= 1;
      }
    },
  ]);
  return Object.fromEntries(methods);
}

/** Returns `device` with the services that open system dialogs reporting to `isSystemDialogOpen`. */
export function trackSystemDialogs(device: DeviceServices): DeviceServices {
  return {
    ...device,
    biometrics: trackCalls(device.biometrics),
    permissions: trackCalls(device.permissions),
    images: trackCalls(device.images),
    sharing: trackCalls(device.sharing),
  };
}
