import type { ReactNode } from 'react';

// PENDING
export function ChangePinScreen(): ReactNode {
  return null;
}
