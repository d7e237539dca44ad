import type { ReactNode } from 'react';

// PENDING
export function AlertPresenter(): ReactNode {
  return null;
}
