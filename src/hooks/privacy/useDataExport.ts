import { dataExportRoutes } from '@orilla/contract/dataExport';
import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../contexts/ApiContext';
import { useConfirmation } from '../useConfirmation';
import { useFileDownload } from '../useFileDownload';

interface DataExport {
  /** Null while no download runs. */
  byteCount: number | null;
  isPending: boolean;
  error: Error | null;
  exportData(): void;
  cancelDownload(): void;
}

export function useDataExport(): DataExport {
  const { t } = useTranslation('privacy');
  const api = useApi();
  const runConfirmed = useConfirmation();
  const { downloadAndShare, ...download } = useFileDownload(
    dataExportRoutes.downloadExport,
  );
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const grant = await runConfirmed(
        confirmation =>
          api.request(dataExportRoutes.requestExport, {
            body: { confirmation },
          }),
        { title: t('export.prompt') },
      );
      if (grant) {
        const date = format(new Date(), 'yyyy-MM-dd');
        await downloadAndShare({ fileName: t('export.fileName', { date }) });
      }
    },
  });

  return { ...download, isPending, error, exportData: mutate };
}
