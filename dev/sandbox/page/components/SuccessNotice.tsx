import { useEffect, type ReactNode } from 'react';

const DURATION_MS = 6000;

interface SuccessNoticeProps {
  mutation: { isSuccess: boolean; reset(): void };
  children: ReactNode;
}

/** Shows for a few seconds after `mutation` succeeds. */
export default function SuccessNotice({
  mutation: { isSuccess, reset },
  children,
}: SuccessNoticeProps): ReactNode {
  useEffect(() => {
    if (isSuccess) {
      const timer = setTimeout(reset, DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isSuccess, reset]);

  return (
    isSuccess && (
      <p className="notice success" role="status">
        {children}
      </p>
    )
  );
}
