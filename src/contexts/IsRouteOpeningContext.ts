import { createContext } from 'react';

/** True during a route's first frame. */
export const IsRouteOpeningContext = createContext(false);
