import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useBackHandler } from '../../components/hooks/useBackHandler';
import { GradientScreen } from '../../components/layout/GradientScreen';
import { PinPad } from '../../components/pin/PinPad';
import { Button } from '../../components/ui/Button';
import { Logo } from '../../components/ui/Logo';
import { Text } from '../../components/ui/Text';
import { SPACING } from '../../theme/spacing';
import type { BiometricUnlock } from './hooks/useBiometricUnlock';
import { usePinEntry } from './hooks/usePinEntry';

interface LockScreenProps {
  biometricUnlock: BiometricUnlock;
  onForgotPin(): void;
}

export function LockScreen({ biometricUnlock, onForgotPin }: LockScreenProps): ReactNode {
  const { t } = useTranslation();
  const { isUsable, icon, unlockWithBiometrics, unlockAfterPin } = biometricUnlock;
  const pinEntry = usePinEntry(unlockAfterPin);
  // Without a handler, Back would navigate the app behind the lock.
  useBackHandler(BackHandler.exitApp);

  return (
    <GradientScreen
      footer={
        <Button
          variant="inverseText"
          size="small"
          label={t('lock.forgot.title')}
          onPress={onForgotPin}
        />
      }
    >
      <View style={styles.header}>
        <Logo size={72} />
        <Text role="heading" variant="title" color="onGradient" style={styles.name}>
          {t('common.appName')}
        </Text>
        <Text variant="label" weight="regular" color="onGradientSecondary" align="center">
          {t('lock.enterPin')}
        </Text>
      </View>
      <PinPad
        {...pinEntry}
        variant="gradient"
        extraKey={
          isUsable
            ? { icon, label: t('lock.useBiometrics'), onPress: unlockWithBiometrics }
            : undefined
        }
      />
    </GradientScreen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.xs },
  name: { marginTop: SPACING.md },
});
