import type { ReactNode } from 'react';

// PENDING
export function LimitCard(): ReactNode {
  return null;
}
