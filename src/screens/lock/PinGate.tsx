import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { PinPad } from '../../components/pin/PinPad';
import { Headline } from '../../components/ui/Headline';
import { usePinEntry } from './hooks/usePinEntry';

/** A screen body that asks for the current PIN, then renders `children` in its place. */
export function PinGate({ reason, children }: { reason: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [isVerified, setIsVerified] = useState(false);
  const pinEntry = usePinEntry(() => setIsVerified(true));

  if (isVerified) {
    return children;
  }
  return (
    <ScrollBody>
      <Headline title={t('pin.enterCurrent')} message={reason} />
      <View style={styles.pad}>
        <PinPad {...pinEntry} />
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1, justifyContent: 'center' },
});
