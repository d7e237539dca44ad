import type { ReactNode } from 'react';

// PENDING
export function MissingCostsScreen(): ReactNode {
  return null;
}
