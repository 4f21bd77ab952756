import type { ReactNode } from 'react';
import SystemDialog from './SystemDialog';

interface ShareDialogProps {
  text: string;
  onClose(): void;
}

export default function ShareDialog({
  text,
  onClose,
}: ShareDialogProps): ReactNode {
  const url = /https?:\/\/\S+/.exec(text)?.[0];

  async function shareText(): Promise<void> {
    if (url) {
      window.open(url);
    } else {
      await navigator.clipboard.writeText(text);
    }
    onClose();
  }

  return (
    <SystemDialog
      title="Share"
      confirmLabel={url ? 'Open link' : 'Copy'}
      cancelLabel="Close"
      onConfirm={shareText}
      onCancel={onClose}
    >
      <p className="shared-text">{text}</p>
    </SystemDialog>
  );
}
