import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CoveredByLockContext } from '../components/overlays/CoveredByLockContext';
import { OverlayProvider } from '../components/overlays/OverlayProvider';
import { LockFlow } from '../screens/lock/LockFlow';
import { useAppSelector } from '../state/hooks';
import { selectIsLocked } from '../state/selectors/session';
import { BrandCover } from './BrandCover';
import { useBackgroundLock } from './hooks/useBackgroundLock';
import { UnlockedApp } from './UnlockedApp';

/** Draws the lock over the app, which stays mounted so that a half-filled form survives. */
export function LockGate(): ReactNode {
  const isLocked = useAppSelector(selectIsLocked);
  const isInBackground = useBackgroundLock();
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(false);
  if (!isLocked && !hasBeenUnlocked) {
    setHasBeenUnlocked(true);
  }

  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.app, isLocked && styles.covered]}
      >
        <CoveredByLockContext value={isLocked}>
          {hasBeenUnlocked && <UnlockedApp />}
        </CoveredByLockContext>
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <OverlayProvider>
            <LockFlow />
          </OverlayProvider>
        </View>
      )}
      {isInBackground && <BrandCover />}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
