import { useState, type ReactElement } from 'react';
import Icon from './Icon';

const FEEDBACK_DURATION_MS = 1500;

interface CopyButtonProps {
  text: string;
  /** `code` and `accent` also show the text. */
  variant?: 'icon' | 'code' | 'accent';
}

export default function CopyButton({
  text,
  variant = 'icon',
}: CopyButtonProps): ReactElement {
  const [isCopied, setIsCopied] = useState(false);

  async function copyText(): Promise<void> {
    await navigator.clipboard.writeText(text);
    setIsCopied(true);
    setTimeout(() => setIsCopied(false), FEEDBACK_DURATION_MS);
  }

  return (
    <button
      type="button"
      className={`copy copy-${variant}`}
      aria-label={`Copy ${text}`}
      onClick={copyText}
    >
      {variant !== 'icon' && text}
      <Icon name={isCopied ? 'check' : 'content-copy'} />
    </button>
  );
}
