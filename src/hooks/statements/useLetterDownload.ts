import {
  balanceLetterRoutes,
  type BalanceLetter,
} from '@orilla/contract/balanceLetters';
import type { Locale } from '@orilla/contract/common';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getTimeZone } from 'react-native-localize';
import { useApiMutation } from '../useApiMutation';
import { useFileDownload } from '../useFileDownload';

interface LetterDownload {
  isPending: boolean;
  error: Error | null;
  /** Issues a letter and downloads it. */
  createLetter(locale: Locale): void;
  downloadLetter(letter: BalanceLetter): void;
}

export function useLetterDownload(): LetterDownload {
  const { t } = useTranslation('statements');
  const { downloadAndShare } = useFileDownload(
    balanceLetterRoutes.downloadLetter,
  );
  const creation = useApiMutation(balanceLetterRoutes.createLetter, {
    invalidates: [balanceLetterRoutes.listLetters.path],
  });
  const download = useMutation({
    mutationFn: ({ id, locale, reference }: BalanceLetter) =>
      downloadAndShare({
        params: { id },
        fileName: t('letter.fileName', { lng: locale, reference }),
      }),
  });

  return {
    isPending: creation.isPending || download.isPending,
    error: creation.error ?? download.error,
    createLetter: locale =>
      creation.mutate(
        { body: { locale, timeZone: getTimeZone() } },
        { onSuccess: letter => download.mutate(letter) },
      ),
    downloadLetter: download.mutate,
  };
}
