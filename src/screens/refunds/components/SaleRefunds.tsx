import type { ReactNode } from 'react';
import type { Sale } from '../../../domain/records';

// PENDING
export function SaleRefunds(_props: { sale: Sale }): ReactNode {
  return null;
}
