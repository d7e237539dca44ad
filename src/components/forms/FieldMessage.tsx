import type { ReactNode } from 'react';
import { Text } from '../ui/Text';

/** Shows `error` under a field, or `hint` while there is no error. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }): ReactNode {
  if (error !== undefined) {
    return (
      <Text role="alert" aria-live="polite" variant="caption" weight="medium" color="red">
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
