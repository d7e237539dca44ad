import type { ReactNode } from 'react';

// PENDING
export function NextDasCard(): ReactNode {
  return null;
}
