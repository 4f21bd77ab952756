import { staffKycRoutes } from '@orilla/contract/staff/kyc';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useNotify, useRedirect } from 'react-admin';
import { sendRequest } from '../api/sendRequest';

/** Claims the oldest free check and opens it, or returns to the queue. */
export function useOpenNextCheck(): UseMutationResult<unknown, Error, void> {
  const redirect = useRedirect();
  const notify = useNotify();

  return useMutation({
    mutationFn: () => sendRequest(staffKycRoutes.claimNextCheck, {}),
    onSuccess({ checkId }) {
      if (checkId) {
        redirect('show', 'identity', checkId);
      } else {
        notify('No more checks are waiting for you');
        redirect('list', 'identity');
      }
    },
  });
}
