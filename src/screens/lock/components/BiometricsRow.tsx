import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { SwitchRow } from '../../../components/lists/SwitchRow';
import { presentToast } from '../../../components/overlays/toast';
import { useServices } from '../../../platform/ServicesContext';
import { useBiometrics } from '../hooks/useBiometrics';

/** The biometric unlock switch. It calls `onChange(true)` only after the device has accepted. */
export function BiometricsRow({
  isEnabled,
  onChange,
}: {
  isEnabled: boolean;
  onChange(isEnabled: boolean): void;
}): ReactNode {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const { isAvailable, icon, prompt } = useBiometrics();

  const [handleChange] = useAsyncAction(async (shouldEnable: boolean) => {
    if (!shouldEnable) {
      onChange(false);
      // The preference decides whether to prompt, so a keychain item that remains is harmless.
      await Promise.allSettled([biometrics.disable()]);
    } else if (await biometrics.enable({ ...prompt, cancelLabel: t('common.cancel') })) {
      onChange(true);
    } else {
      presentToast('error', { title: t('lock.biometricsNotEnabled') });
    }
  });

  return (
    <SwitchRow
      icon={icon}
      tone="blue"
      title={t('lock.useBiometrics')}
      subtitle={t(isAvailable === false ? 'lock.biometricsUnavailable' : 'lock.biometricsDetail')}
      isOn={isEnabled && isAvailable !== false}
      isDisabled={!isAvailable}
      onChange={handleChange}
    />
  );
}
