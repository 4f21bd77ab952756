import type { IdentityPhotoKind } from '@orilla/contract/kyc';
import { recoveryRoutes } from '@orilla/contract/recovery';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '../../contexts/ApiContext';
import { useDevice } from '../../contexts/DeviceContext';
import type { LocalFile } from '../../services/DeviceServices';
import type { RecoveryDraft } from '../../types/RecoveryDraft';
import { useLanguage } from '../useLanguage';

interface RecoverySubmission {
  submission: UseMutationResult<void, Error, void>;
  /** From 0 to 1. */
  uploadProgress: number;
}

export function useSubmitRecovery(
  draft: RecoveryDraft,
  photos: Record<IdentityPhotoKind, LocalFile>,
): RecoverySubmission {
  const api = useApi();
  const locale = useLanguage();
  const { images } = useDevice();
  const [uploadProgress, setUploadProgress] = useState(0);
  const submission = useMutation({
    async mutationFn() {
      setUploadProgress(0);
      await api.request(recoveryRoutes.submitRecovery, {
        body: { ...draft, locale },
        files: {
          passport: await images.toFormFile(photos.passport),
          selfie: await images.toFormFile(photos.selfie),
        },
        onUploadProgress: setUploadProgress,
      });
    },
  });

  return { submission, uploadProgress };
}
