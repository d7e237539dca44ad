import type { ReactNode } from 'react';

// PENDING
export function ExportScreen(): ReactNode {
  return null;
}
