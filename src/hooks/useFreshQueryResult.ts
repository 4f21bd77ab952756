import { useContext } from 'react';
import { IsRouteOpeningContext } from '../contexts/IsRouteOpeningContext';

/**
 * Renders the caller of a query again together with its `Screen`'s deferred content.
 * A query notifies only about properties that have been read, so content that is
 * the first to read one would otherwise keep the result from before it mounted.
 */
export function useFreshQueryResult(): void {
  useContext(IsRouteOpeningContext);
}
