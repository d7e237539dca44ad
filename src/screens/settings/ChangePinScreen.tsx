import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../components/hooks/useAsyncAction';
import { useSaveFeedback } from '../../components/hooks/useSaveFeedback';
import { StackScreen } from '../../components/layout/StackScreen';
import { NewPinPad } from '../../components/pin/NewPinPad';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectSecurity } from '../../state/selectors/profile';
import { savePin } from '../../state/thunks/security';
import { PinGate } from '../lock/PinGate';
import type { ScreenProps } from '../routes';

export function ChangePinScreen({ navigation }: ScreenProps<'ChangePin'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reportSave = useSaveFeedback();
  const { biometricEnabled } = useAppSelector(selectSecurity);

  const [handleComplete] = useAsyncAction(async (pin: string) => {
    reportSave(await dispatch(savePin(pin, biometricEnabled)), t('settings.pinChanged'));
    navigation.goBack();
  });

  return (
    <StackScreen title={t('settings.changePin')}>
      <PinGate reason={t('settings.changePinReason')}>
        <NewPinPad onComplete={handleComplete} />
      </PinGate>
    </StackScreen>
  );
}
