import type { ReactNode } from 'react';

// PENDING
export function ReportsScreen(): ReactNode {
  return null;
}
