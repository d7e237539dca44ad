import type { ReactNode } from 'react';

// PENDING
export function LimitsScreen(): ReactNode {
  return null;
}
