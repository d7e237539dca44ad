import type { ReactNode } from 'react';

// PENDING
export function IncomeLimitScreen(): ReactNode {
  return null;
}
