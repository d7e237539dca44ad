import { createContext } from 'react';

/** True for the screens and sheets that stay mounted under the lock. */
export const CoveredByLockContext = createContext(false);
