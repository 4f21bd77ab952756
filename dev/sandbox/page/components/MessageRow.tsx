import { format } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { findCode, type Message } from '../../messages/contract';
import CopyButton from './CopyButton';
import Icon from './Icon';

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
          className="plain grow row"
          aria-expanded={isExpanded}
          onClick={() => setIsExpanded(!isExpanded)}
        >
          <span className="grow">
            <strong className="truncate">
              {message.subject ?? 'Text message'}
            </strong>
            <span className="muted truncate">
              {format(message.receivedAt, 'HH:mm')} · {message.to}
            </span>
          </span>
          {!code && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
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
