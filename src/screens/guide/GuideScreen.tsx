import type { ReactNode } from 'react';

// PENDING
export function GuideScreen(): ReactNode {
  return null;
}
