import type { ReactNode } from 'react';

// PENDING
export function ChannelsScreen(): ReactNode {
  return null;
}
