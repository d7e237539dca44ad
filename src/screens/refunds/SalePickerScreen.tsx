import type { ReactNode } from 'react';

// PENDING
export function SalePickerScreen(): ReactNode {
  return null;
}
