import type { ReactNode } from 'react';

// PENDING
export function RestoreScreen(): ReactNode {
  return null;
}
