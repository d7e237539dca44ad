import type { ReactNode } from 'react';

// PENDING
export function PriceCalculatorScreen(): ReactNode {
  return null;
}
