import type { ReactNode } from 'react';

// PENDING
export function RestoreFlow(_props: {
  origin: 'welcome' | 'lock' | 'recovery';
  onBack(): void;
}): ReactNode {
  return null;
}
