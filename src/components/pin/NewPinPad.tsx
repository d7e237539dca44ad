import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../domain/lockout';
import { useServices } from '../../platform/ServicesContext';
import { SPACING } from '../../theme/spacing';
import { ScrollBody } from '../layout/ScrollBody';
import { Button } from '../ui/Button';
import { Headline } from '../ui/Headline';
import { PinPad } from './PinPad';

/** A screen body that asks for a new PIN twice and passes it to `onComplete`. */
export function NewPinPad({ onComplete }: { onComplete(pin: string): void }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [pin, setPin] = useState('');
  const [hasMismatch, setHasMismatch] = useState(false);

  function startStep(nextFirstPin: string | null): void {
    setFirstPin(nextFirstPin);
    setPin('');
    setHasMismatch(false);
  }

  function handleChange(nextPin: string): void {
    if (nextPin.length > (firstPin?.length ?? MAX_PIN_LENGTH)) {
      return;
    }
    const isMismatch = nextPin.length === firstPin?.length && nextPin !== firstPin;
    setHasMismatch(isMismatch);
    setPin(isMismatch ? '' : nextPin);
    if (isMismatch) {
      haptics.triggerFeedback('error');
    } else if (nextPin === firstPin) {
      onComplete(nextPin);
    }
  }

  const step = firstPin === null ? 'create' : 'repeat';
  const footer =
    step === 'create' ? (
      <Button
        label={t('common.continue')}
        isDisabled={pin.length < MIN_PIN_LENGTH}
        onPress={() => startStep(pin)}
      />
    ) : (
      <Button label={t('pin.chooseAnother')} variant="neutral" onPress={() => startStep(null)} />
    );

  return (
    <ScrollBody footer={footer}>
      <Headline title={t(`pin.${step}.title`)} message={t(`pin.${step}.message`)} />
      <View style={styles.pad}>
        <PinPad
          pin={pin}
          dotCount={firstPin?.length ?? Math.max(pin.length, MIN_PIN_LENGTH)}
          error={hasMismatch ? t('pin.mismatch') : undefined}
          onChange={handleChange}
        />
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1, justifyContent: 'center', paddingTop: SPACING.xs },
});
