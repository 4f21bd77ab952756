import { phoneSettingsStore } from './phoneSettingsStore';

// An unregistered blob URL fails with a network error and opens no connection.
const UNRESOLVABLE_URL = `blob:${window.location.origin}/offline`;

function isOffline(): boolean {
  return phoneSettingsStore.getState().isOffline;
}

class SwitchableRequest extends XMLHttpRequest {
  open(method: string, url: string | URL): void {
    super.open(method, isOffline() ? UNRESOLVABLE_URL : url);
  }
}

class SwitchableWebSocket extends WebSocket {
  constructor(url: string | URL, protocols?: string | string[]) {
    super(url, protocols);
    const unsubscribe = phoneSettingsStore.subscribe(() =>
      this.closeIfOffline(),
    );
    this.addEventListener('close', unsubscribe);
    this.closeIfOffline();
  }

  private closeIfOffline(): void {
    if (isOffline()) {
      this.close();
    }
  }
}

function dispatchConnectivityChange(): void {
  // NetInfo listens to `navigator.connection` in the browsers that have it.
  const { connection } = navigator as { connection?: EventTarget };
  connection?.dispatchEvent(new Event('change'));
  window.dispatchEvent(new Event(isOffline() ? 'offline' : 'online'));
}

/** Disconnects this page, and not the sandbox around it, while `isOffline` is set. */
export function installAirplaneMode(): void {
  window.XMLHttpRequest = SwitchableRequest;
  window.WebSocket = SwitchableWebSocket;
  Object.defineProperty(navigator, 'onLine', {
    get: () =>
      !isOffline() && Reflect.get(Navigator.prototype, 'onLine', navigator),
  });
  phoneSettingsStore.subscribe((settings, previousSettings) => {
    if (settings.isOffline !== previousSettings.isOffline) {
      dispatchConnectivityChange();
    }
  });
}
