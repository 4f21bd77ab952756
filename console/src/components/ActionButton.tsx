import { Button, type ButtonProps } from '@mui/material';
import { useState, type MouseEvent, type ReactElement } from 'react';
import ActionDialog, { type ActionDialogProps } from './ActionDialog';

const BUTTON_PROPS = {
  primary: { variant: 'contained' },
  secondary: { variant: 'outlined' },
  row: { variant: 'outlined', size: 'small' },
} satisfies Record<string, ButtonProps>;

export interface ActionButtonProps<Values> extends Omit<
  ActionDialogProps<Values>,
  'confirmLabel' | 'onClose'
> {
  label: string;
  confirmLabel?: string;
  variant?: keyof typeof BUTTON_PROPS;
}

/** A button that opens an `ActionDialog`. */
export default function ActionButton<Values>({
  label,
  confirmLabel = label,
  variant = 'row',
  ...dialogProps
}: ActionButtonProps<Values>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function openDialog(event: MouseEvent): void {
    event.stopPropagation();
    setIsOpen(true);
  }

  return (
    <>
      <Button {...BUTTON_PROPS[variant]} onClick={openDialog}>
        {label}
      </Button>
      {isOpen && (
        <ActionDialog
          {...dialogProps}
          confirmLabel={confirmLabel}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
