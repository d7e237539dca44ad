import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBackgroundTimeout } from '../../components/hooks/useBackgroundTimeout';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { PinPad } from '../../components/pin/PinPad';
import { Headline } from '../../components/ui/Headline';
import { useAppSelector } from '../../state/hooks';
import { selectSecurity } from '../../state/selectors/profile';
import { usePinEntry } from './hooks/usePinEntry';

function CurrentPinPad({ reason, onVerified }: { reason: string; onVerified(): void }): ReactNode {
  const { t } = useTranslation();
  const pinEntry = usePinEntry(onVerified);
  return (
    <ScrollBody>
      <Headline title={t('pin.enterCurrent')} message={reason} />
      <View style={styles.pad}>
        <PinPad {...pinEntry} />
      </View>
    </ScrollBody>
  );
}

/**
 * A screen body that asks for the current PIN, then renders `children` in its place. After a lock that biometrics
 * can open it asks again, with `children` hidden but mounted, so that a running backup continues.
 */
export function PinGate({ reason, children }: { reason: string; children: ReactNode }): ReactNode {
  const { biometricEnabled } = useAppSelector(selectSecurity);
  const [status, setStatus] = useState<'unverified' | 'verified' | 'expired'>('unverified');
  useBackgroundTimeout(() => biometricEnabled && status === 'verified' && setStatus('expired'));

  return (
    <>
      {status !== 'verified' && (
        <CurrentPinPad reason={reason} onVerified={() => setStatus('verified')} />
      )}
      {status !== 'unverified' && (
        <View style={status === 'verified' ? styles.content : styles.hidden}>{children}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1, justifyContent: 'center' },
  content: { flex: 1 },
  hidden: { display: 'none' },
});
