import { useEffect, useRef, useState, type ReactElement } from 'react';
import { usePhoneStore } from './phoneStore';

interface PhoneFrameProps {
  appUrl: string;
}

export default function PhoneFrame({ appUrl }: PhoneFrameProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const settings = usePhoneStore();
  const [isLoaded, setIsLoaded] = useState(false);

  function sendSettings(): void {
    // Until the app has loaded, the frame's origin is not `appUrl`.
    frame.current?.contentWindow?.postMessage(
      { type: 'phone-settings', settings },
      '*',
    );
  }
  useEffect(sendSettings, [settings]);

  return (
    <div className="phone">
      <iframe
        ref={frame}
        title="Orilla app"
        src={appUrl}
        allow="camera; clipboard-read; clipboard-write"
        onLoad={() => {
          setIsLoaded(true);
          sendSettings();
        }}
      />
      {!isLoaded && (
        <p className="muted">Loading the app. The first time takes longest.</p>
      )}
    </div>
  );
}
