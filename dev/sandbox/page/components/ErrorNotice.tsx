import type { ReactNode } from 'react';

interface ErrorNoticeProps {
  error: Error | null;
}

export default function ErrorNotice({ error }: ErrorNoticeProps): ReactNode {
  return (
    error && (
      <p className="notice error" role="alert">
        {error.message}
      </p>
    )
  );
}
