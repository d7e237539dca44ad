import type { ReactNode } from 'react';

// PENDING
export function RefundForm(): ReactNode {
  return null;
}
