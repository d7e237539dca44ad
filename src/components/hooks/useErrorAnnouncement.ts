import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `error` when it appears, but not each time a countdown in it changes. */
export function useErrorAnnouncement(error: string | undefined): void {
  const hasError = error !== undefined;
  const announceError = useEffectEvent(() =>
    AccessibilityInfo.announceForAccessibility(error ?? ''),
  );
  useEffect(() => {
    if (hasError) {
      announceError();
    }
  }, [hasError]);
}
