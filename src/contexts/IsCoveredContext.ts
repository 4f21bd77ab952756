import { createContext } from 'react';

/** True for the screens that stay mounted, hidden, behind the app lock. */
export const IsCoveredContext = createContext(false);
