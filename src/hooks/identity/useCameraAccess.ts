import { useCallback, useEffect, useState } from 'react';
import { useDevice } from '../../contexts/DeviceContext';
import type { PermissionStatus } from '../../services/DeviceServices';

export interface CameraAccess {
  /** Undefined until the first request is answered. */
  status: PermissionStatus | undefined;
  requestAccess(): Promise<void>;
  openSettings(): Promise<void>;
  markUnavailable(): void;
}

/** Requests the camera permission on mount. */
export function useCameraAccess(): CameraAccess {
  const { permissions } = useDevice();
  const [status, setStatus] = useState<PermissionStatus>();

  const requestAccess = useCallback(
    async () => setStatus(await permissions.requestPermission('camera')),
    [permissions],
  );

  useEffect(() => {
    void requestAccess();
  }, [requestAccess]);

  return {
    status,
    requestAccess,
    async openSettings() {
      await permissions.openSettings();
      // The system reports no result, so the holder is offered another request.
      setStatus('denied');
    },
    markUnavailable: () => setStatus('unavailable'),
  };
}
