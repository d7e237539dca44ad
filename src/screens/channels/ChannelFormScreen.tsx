import type { ReactNode } from 'react';

// PENDING
export function ChannelFormScreen(): ReactNode {
  return null;
}
