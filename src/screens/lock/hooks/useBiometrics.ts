import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/ui/Icon';
import { useServices } from '../../../platform/ServicesContext';
import type { BiometricPrompt, BiometryType } from '../../../platform/types';

interface BiometricsInfo {
  /** Undefined until the device has answered. */
  isAvailable: boolean | undefined;
  icon: IconName;
  prompt: BiometricPrompt;
}

export function useBiometrics(): BiometricsInfo {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const [type, setType] = useState<BiometryType | null>();

  useEffect(() => {
    biometrics.getAvailableType().then(setType);
  }, [biometrics]);

  const prompt = useMemo(
    () => ({ title: t('lock.biometricPrompt'), cancelLabel: t('lock.usePin') }),
    [t],
  );
  return {
    isAvailable: type === undefined ? undefined : type !== null,
    icon: type === 'face' ? 'face-recognition' : 'fingerprint',
    prompt,
  };
}
