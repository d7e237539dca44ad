import type { ReactNode } from 'react';

// PENDING
export function PriorRevenueScreen(): ReactNode {
  return null;
}
