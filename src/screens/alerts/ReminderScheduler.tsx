import type { ReactNode } from 'react';

// PENDING
export function ReminderScheduler(): ReactNode {
  return null;
}
