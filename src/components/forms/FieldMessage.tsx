import type { ReactNode } from 'react';
import { useErrorAnnouncement } from '../hooks/useErrorAnnouncement';
import { Text } from '../ui/Text';

/** Shows `error` under a field, or `hint` while there is no error. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }): ReactNode {
  useErrorAnnouncement(error);
  if (error !== undefined) {
    return (
      <Text role="alert" variant="caption" weight="medium" color="red">
        {error}
      </Text>
    );
  }
  return hint === undefined ? null : (
    <Text variant="caption" color="tertiary">
      {hint}
    </Text>
  );
}
