import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { IsRouteOpeningContext } from '../contexts/IsRouteOpeningContext';

interface RouteLayoutProps {
  children: ReactNode;
}

/**
 * A route's transition starts only after its first commit. `Screen` leaves its
 * content out of that commit, and React renders it next without blocking input.
 */
export default function RouteLayout({
  children,
}: RouteLayoutProps): ReactElement {
  const isOpening = useDeferredValue(false, true);

  return (
    <IsRouteOpeningContext value={isOpening}>{children}</IsRouteOpeningContext>
  );
}

/** A navigator calls `screenLayout` as a plain function, where hooks are not allowed. */
export function renderRouteLayout({
  children,
}: RouteLayoutProps): ReactElement {
  return <RouteLayout>{children}</RouteLayout>;
}
