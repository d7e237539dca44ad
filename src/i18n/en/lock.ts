import type { Translations } from '../pt-BR';

export const lock: Translations['lock'] = {
  enterPin: 'Enter your PIN',
  newPin: 'New PIN',
  usePin: 'Use PIN',
  useBiometrics: 'Unlock with biometrics',
  biometricPrompt: 'Unlock Sobra',
  biometricsDetail: 'Fingerprint or face, instead of the PIN',
  biometricsUnavailable:
    'This phone has no fingerprint or face enrolled. For now you unlock with the PIN.',
  biometricsNotEnabled: 'Biometrics was not turned on',
  forgot: {
    title: 'I forgot my PIN',
    withBiometrics: {
      title: 'Biometrics can help',
      message: 'Confirm that it is you with your fingerprint or face, then choose a new PIN.',
    },
    withoutBiometrics: {
      title: 'The PIN cannot be recovered',
      message:
        'Sobra has no account or server, so only you know your PIN. If you have a backup, restore it and create a new PIN.',
    },
    reset: 'Create a new PIN',
    resetDetail: 'Your data stays as it is',
  },
};
