import { kycRoutes, type IdentityPhotoKind } from '@orilla/contract/kyc';
import type { LocationReading } from '@orilla/contract/location';
import { profileRoutes, type Profile } from '@orilla/contract/profile';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '../../contexts/ApiContext';
import { useDevice } from '../../contexts/DeviceContext';
import type { LocalFile } from '../../services/DeviceServices';
import { hasErrorCode } from '../../services/hasErrorCode';
import { getQueryKey, invalidatePaths } from '../../services/query/queryKeys';

interface IdentityCheckSubmission {
  submitCheck(): void;
  isSubmitting: boolean;
  /** From 0 to 1. */
  uploadProgress: number;
  error: Error | null;
}

export function useSubmitIdentityCheck(
  photos: Record<IdentityPhotoKind, LocalFile>,
  reading: LocationReading,
  onSubmitted: () => void,
): IdentityCheckSubmission {
  const api = useApi();
  const queryClient = useQueryClient();
  const { images } = useDevice();
  const [uploadProgress, setUploadProgress] = useState(0);

  async function uploadCheck(): Promise<void> {
    setUploadProgress(0);
    try {
      await api.request(kycRoutes.submitCheck, {
        body: reading,
        files: {
          passport: await images.toFormFile(photos.passport),
          selfie: await images.toFormFile(photos.selfie),
        },
        onUploadProgress: setUploadProgress,
      });
    } catch (error) {
      // This refusal means that an earlier attempt arrived, although its reply was lost.
      if (!hasErrorCode(error, 'kyc_already_submitted')) {
        throw error;
      }
    }
  }

  function markProfilePending(): void {
    queryClient.setQueryData<Profile>(
      getQueryKey(profileRoutes.getProfile, {}),
      profile => profile && { ...profile, kycStatus: 'pending' },
    );
    invalidatePaths(queryClient, [profileRoutes.getProfile.path]);
  }

  const upload = useMutation({
    mutationFn: uploadCheck,
    onSuccess: markProfilePending,
  });

  return {
    submitCheck: () => upload.mutate(undefined, { onSuccess: onSubmitted }),
    isSubmitting: upload.isPending,
    uploadProgress,
    error: upload.error,
  };
}
