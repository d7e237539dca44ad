import type { ReactNode } from 'react';

// PENDING
export function AboutScreen(): ReactNode {
  return null;
}
