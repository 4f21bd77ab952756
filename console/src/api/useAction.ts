import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useNotify, useRefresh } from 'react-admin';

/** Runs a write, then reloads the page's data: a refusal often means that it was out of date. */
export function useAction<Result, Input = void>(
  runAction: (input: Input) => Promise<Result>,
  successMessage?: string,
): UseMutationResult<Result, Error, Input> {
  const notify = useNotify();
  const refresh = useRefresh();
  return useMutation({
    mutationFn: runAction,
    onSuccess() {
      if (successMessage) {
        notify(successMessage);
      }
    },
    onSettled: refresh,
  });
}
