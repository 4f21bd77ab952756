import { Alert, Button } from '@mui/material';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../api/getErrorMessage';

interface ErrorAlertProps {
  error: Error | null;
  onRetry?(): void;
}

export default function ErrorAlert({
  error,
  onRetry,
}: ErrorAlertProps): ReactElement | null {
  return (
    error && (
      <Alert
        severity="error"
        action={
          onRetry && (
            <Button size="small" color="inherit" onClick={() => onRetry()}>
              Try again
            </Button>
          )
        }
      >
        {getErrorMessage(error)}
      </Alert>
    )
  );
}
