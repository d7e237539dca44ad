import { render, screen } from '@testing-library/react-native';
import { App } from '../src/app/App';
import { enterPin } from './actions';
import type { DataOverrides } from './builders';
import { FAKE_COMPONENTS } from './fakes/components';
import { createFakeServices, type FakeServices } from './fakes/services';
import { seedStorage, TEST_PIN } from './store';

/** Starts the whole app on what `services` holds. */
export async function launchApp(services = createFakeServices()) {
  await render(<App services={{ ...services, ...FAKE_COMPONENTS }} />);
  return services;
}

export async function unlockApp(pin = TEST_PIN) {
  await enterPin(pin);
  await screen.findByRole('tab', { name: 'Home' });
}

/** Stores `data`, starts the app in English and unlocks it. */
export async function renderApp(data: DataOverrides = {}, services = createFakeServices()) {
  await seedStorage(services, data);
  await launchApp(services);
  await unlockApp();
  return services;
}

/** Closes the app and starts it again. */
export async function restartApp(services: FakeServices) {
  await screen.unmount();
  await launchApp(services);
}
