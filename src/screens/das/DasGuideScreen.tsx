import type { ReactNode } from 'react';

// PENDING
export function DasGuideScreen(): ReactNode {
  return null;
}
