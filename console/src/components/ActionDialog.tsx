import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
} from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { Form } from 'react-admin';
import type { FieldValues } from 'react-hook-form';
import { useAction } from '../api/useAction';
import ErrorAlert from './ErrorAlert';

// Without it, a form in a table row would start with the row's values.
const EMPTY_RECORD = {};

export interface ActionDialogProps<Values> {
  title: string;
  description?: ReactNode;
  confirmLabel: string;
  successMessage?: string;
  isDestructive?: boolean;
  defaultValues?: FieldValues;
  onSubmit(values: Values): Promise<unknown>;
  onClose(): void;
  /** react-admin inputs. Without them the dialog only confirms. */
  children?: ReactNode;
}

export default function ActionDialog<Values>({
  title,
  description,
  confirmLabel,
  successMessage,
  isDestructive,
  defaultValues,
  onSubmit,
  onClose,
  children,
}: ActionDialogProps<Values>): ReactElement {
  const action = useAction(onSubmit, successMessage);

  return (
    <Dialog
      open
      // A stray click outside must not discard what was typed.
      onClose={(_event, reason) => reason === 'escapeKeyDown' && onClose()}
      onClick={event => event.stopPropagation()}
    >
      <Form
        noValidate
        disableInvalidFormNotification
        record={EMPTY_RECORD}
        defaultValues={defaultValues}
        onSubmit={(values: FieldValues) =>
          action.mutate(values as Values, { onSuccess: onClose })
        }
      >
        <DialogTitle>{title}</DialogTitle>
        <DialogContent sx={{ overflow: 'visible' }}>
          {description && (
            <DialogContentText mb={2}>{description}</DialogContentText>
          )}
          {children}
          <ErrorAlert error={action.error} />
        </DialogContent>
        <DialogActions>
          <Button onClick={onClose}>Cancel</Button>
          <Button
            type="submit"
            variant="contained"
            color={isDestructive ? 'error' : 'primary'}
            loading={action.isPending}
          >
            {confirmLabel}
          </Button>
        </DialogActions>
      </Form>
    </Dialog>
  );
}
