import { screen } from '@testing-library/react-native';
import { enterPin, pressControl } from './actions';

export async function openProfileStep(modeName: 'I am an MEI' | 'I am self-employed') {
  await pressControl('Get started');
  await pressControl(modeName, 'radio');
  await pressControl('Continue');
}

export async function enterNewPin(pin: string) {
  await screen.findByText('Create your PIN');
  await enterPin(pin);
  await pressControl('Continue');
  await enterPin(pin);
}

/** Goes from the PIN step to the dashboard. */
export async function completeSecuritySteps(pin: string) {
  await enterNewPin(pin);
  await pressControl('Finish');
  await screen.findByRole('tab', { name: 'Home' });
}
