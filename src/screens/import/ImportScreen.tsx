import type { ReactNode } from 'react';

// PENDING
export function ImportScreen(): ReactNode {
  return null;
}
