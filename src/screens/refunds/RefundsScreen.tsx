import type { ReactNode } from 'react';

// PENDING
export function RefundsScreen(): ReactNode {
  return null;
}
