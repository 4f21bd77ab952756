import type { DownloadRoute } from '@orilla/contract/download';
import type { RouteInput } from '@orilla/contract/route';
import { useEffect, useRef, useState } from 'react';
import { useApi } from '../contexts/ApiContext';
import { useDevice } from '../contexts/DeviceContext';
import { waitForModalsToClose } from './useModalQueue';

type FileRequest<R extends DownloadRoute> = RouteInput<R> & {
  fileName: string;
};

export interface FileDownload<R extends DownloadRoute> {
  /** The bytes received so far, or null while no download runs. */
  byteCount: number | null;
  /** Downloads a file and opens the share sheet. A cancelled download resolves too. */
  downloadAndShare(request: FileRequest<R>): Promise<void>;
  cancelDownload(): void;
}

/** Unmounting cancels the download. */
export function useFileDownload<R extends DownloadRoute>(
  route: R,
): FileDownload<R> {
  const api = useApi();
  const { sharing } = useDevice();
  const controllerRef = useRef<AbortController>(null);
  const [byteCount, setByteCount] = useState<number | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function downloadAndShare(request: FileRequest<R>): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setByteCount(0);
    try {
      const file = await api.download(route, {
        ...request,
        signal,
        onProgress: setByteCount,
      });
      await waitForModalsToClose();
      if (!signal.aborted) {
        await sharing.shareFile(file);
      }
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
    } finally {
      setByteCount(null);
    }
  }

  return {
    byteCount,
    downloadAndShare,
    cancelDownload: () => controllerRef.current?.abort(),
  };
}
