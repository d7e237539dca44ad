import type { ReactNode } from 'react';

// PENDING
export function NotificationsRow(): ReactNode {
  return null;
}
