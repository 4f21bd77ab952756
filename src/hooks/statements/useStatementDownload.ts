import {
  statementRoutes,
  type StatementQuery,
} from '@orilla/contract/statements';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getTimeZone } from 'react-native-localize';
import { useFileDownload } from '../useFileDownload';

export type StatementFormat = 'pdf' | 'csv';
type StatementRequest = Omit<StatementQuery, 'timeZone'>;

interface StatementDownload {
  /** Null while no download runs. */
  byteCount: number | null;
  error: Error | null;
  downloadStatement(request: StatementRequest): void;
  cancelDownload(): void;
}

export function useStatementDownload(
  format: StatementFormat,
): StatementDownload {
  const { t } = useTranslation('statements');
  const { downloadAndShare, ...download } = useFileDownload(
    format === 'pdf'
      ? statementRoutes.downloadPdf
      : statementRoutes.downloadCsv,
  );
  const { mutate, error } = useMutation({
    mutationFn(request: StatementRequest) {
      const { currency, from, to, locale } = request;
      const nameParts = [t('fileName', { lng: locale }), currency, from, to];
      return downloadAndShare({
        query: { ...request, timeZone: getTimeZone() },
        fileName: `${nameParts.filter(Boolean).join('_')}.${format}`,
      });
    },
  });

  return { ...download, error, downloadStatement: mutate };
}
