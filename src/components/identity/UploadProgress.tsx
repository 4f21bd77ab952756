import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ProgressBar from '../ProgressBar';
import Text from '../Text';

interface UploadProgressProps {
  /** From 0 to 1. */
  progress: number;
}

export default function UploadProgress({
  progress,
}: UploadProgressProps): ReactElement {
  const { t } = useTranslation('identity');
  const label = t('uploadProgress', { percentage: Math.round(progress * 100) });

  return (
    <>
      <Text aria-hidden variant="caption" color="muted" align="center">
        {label}
      </Text>
      <ProgressBar progress={progress} label={label} />
    </>
  );
}
