import type { ReactNode } from 'react';

// PENDING
export function SettingsScreen(): ReactNode {
  return null;
}
