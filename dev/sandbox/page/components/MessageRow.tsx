import { format } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { findCode, type Message } from '../../messages/contract';
import CopyButton from './CopyButton';

interface MessageRowProps {
  message: Message;
  isNewest: boolean;
}

export default function MessageRow({
  message,
  isNewest,
}: MessageRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const code = findCode(message);

  return (
    <li className="message stack">
      <div className="row">
        <button
          type="button"
          className="plain grow"
          aria-expanded={isExpanded}
          onClick={() => setIsExpanded(!isExpanded)}
        >
          <strong className="truncate">{message.to}</strong>
          <span className="muted truncate">
            {format(message.receivedAt, 'HH:mm')} ·{' '}
            {message.subject ?? 'Text message'}
          </span>
        </button>
        {code && (
          <CopyButton text={code} variant={isNewest ? 'accent' : 'code'} />
        )}
      </div>
      {isExpanded &&
        (message.html ? (
          <iframe title="E-mail" sandbox="" srcDoc={message.html} />
        ) : (
          <p className="notice">{message.text}</p>
        ))}
    </li>
  );
}
