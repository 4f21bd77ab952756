import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

/** Renders a dialog outside the app and resolves to the value passed to `close`. */
export function openDialog<Result>(
  renderDialog: (close: (result: Result) => void) => ReactNode,
): Promise<Result> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);

  return new Promise<Result>(resolve =>
    root.render(renderDialog(resolve)),
  ).finally(() => {
    root.unmount();
    container.remove();
  });
}
