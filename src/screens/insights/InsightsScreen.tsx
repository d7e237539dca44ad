import type { ReactNode } from 'react';

// PENDING
export function InsightsScreen(): ReactNode {
  return null;
}
