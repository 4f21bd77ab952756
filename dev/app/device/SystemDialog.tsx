import { useId, type ReactNode } from 'react';
import './device.css';

interface SystemDialogProps {
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  children?: ReactNode;
  onConfirm(): void;
  onCancel(): void;
}

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

/** Stands in for a dialog that the phone's operating system draws. */
export default function SystemDialog({
  title,
  confirmLabel,
  cancelLabel,
  children,
  onConfirm,
  onCancel,
}: SystemDialogProps): ReactNode {
  const titleId = useId();

  return (
    <dialog
      ref={showModal}
      className="system-dialog"
      aria-labelledby={titleId}
      onCancel={onCancel}
    >
      <form className="system-form" action={() => onConfirm()}>
        <h2 id={titleId}>{title}</h2>
        {children}
        <button type="submit">{confirmLabel}</button>
        <button type="button" onClick={onCancel}>
          {cancelLabel}
        </button>
      </form>
    </dialog>
  );
}
