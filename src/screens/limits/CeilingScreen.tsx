import type { ReactNode } from 'react';

// PENDING
export function CeilingScreen(): ReactNode {
  return null;
}
