import { screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  changeAppState,
  enterPin,
  fillField,
  pressAndroidBack,
  pressControl,
} from '../../../test/actions';
import { buildSale } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/services';
import { launchApp, renderApp, restartApp, unlockApp } from '../../../test/renderApp';
import { enterNewPin } from '../../../test/setupActions';
import { seedStorage } from '../../../test/store';

async function launchLocked(security = {}, biometrics = {}) {
  const services = createFakeServices();
  Object.assign(services.biometrics, biometrics);
  await seedStorage(services, { security, sales: [buildSale()] });
  return launchApp(services);
}

function launchWithBiometrics(nextResult) {
  return launchLocked({ biometricEnabled: true }, { availableType: 'fingerprint', nextResult });
}

async function openNewPinStep() {
  const services = await launchWithBiometrics('failure');
  await screen.findByRole('button', { name: 'Unlock with biometrics' });
  await pressControl('I forgot my PIN');
  services.biometrics.nextResult = 'success';
  await pressControl(/^Create a new PIN/);
  await screen.findByText('New PIN');
  return services;
}

async function simulateBackground(services, durationMs) {
  await changeAppState('background');
  services.clock.advanceTime(durationMs);
  await changeAppState('active');
}

test('renders no record before the PIN is entered', async () => {
  await launchLocked();

  await screen.findByText('Enter your PIN');

  expect(screen.queryByText('Fone sem fio', { includeHiddenElements: true })).toBeNull();
});

describe('the lockout', () => {
  test('doubles with the sixth failure', async () => {
    await launchLocked({ failedAttempts: 5 });

    await enterPin('9999');

    expect(await screen.findByText(/Try again in 1:00/)).toBeOnTheScreen();
  });

  test('survives a restart', async () => {
    const services = await launchLocked({ failedAttempts: 4 });
    await enterPin('9999');
    await screen.findByText(/Try again in 0:30/);

    await restartApp(services);

    expect(await screen.findByText(/Try again in 0:30/)).toBeOnTheScreen();
  });

  test('ends without unlocking', async () => {
    const services = await launchLocked({ failedAttempts: 4 });
    await enterPin('9999');
    await screen.findByText(/Try again in 0:30/);

    services.clock.advanceTime(30_000);

    await screen.findByRole('button', { name: '1', disabled: false });
    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('is not extended by a clock that was set back', async () => {
    await launchLocked({ failedAttempts: 5, lockedUntil: '2030-01-01T00:00:00.000Z' });

    expect(await screen.findByText(/Try again in 0:30/)).toBeOnTheScreen();
  });
});

describe('returning from the background', () => {
  test('stays unlocked after 59 s', async () => {
    await simulateBackground(await renderApp(), 59_000);

    expect(screen.queryByText('Enter your PIN')).toBeNull();
  });

  test.each([60_000, -1_000])('locks when the clock moved by %i ms', async durationMs => {
    await simulateBackground(await renderApp(), durationMs);

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('keeps a half-filled form', async () => {
    const services = await renderApp();
    await pressControl('Add');
    await fillField('What did you sell?', 'Caneca');

    await simulateBackground(services, 60_000);
    await enterPin('1234');

    expect(await screen.findByDisplayValue('Caneca')).toBeOnTheScreen();
  });

  test('dismisses a date picker, which would be drawn above the lock', async () => {
    const services = await renderApp();
    await pressControl('Add');
    await pressControl(/^Date:/);

    await simulateBackground(services, 60_000);

    expect(screen.queryByLabelText('Date picker', { includeHiddenElements: true })).toBeNull();
  });

  test('Android Back leaves the app and does not unlock it', async () => {
    await simulateBackground(await renderApp(), 60_000);

    await pressAndroidBack();

    expect(BackHandler.exitApp).toHaveBeenCalled();
    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });
});

describe('biometrics', () => {
  test('unlocks without the PIN', async () => {
    await launchWithBiometrics('success');

    expect(await screen.findByText('Fone sem fio')).toBeOnTheScreen();
  });

  test('prompts once and falls back to the PIN', async () => {
    const { biometrics } = await launchWithBiometrics('failure');
    await screen.findByRole('button', { name: 'Unlock with biometrics' });
    await changeAppState('inactive');
    await changeAppState('active');

    await unlockApp();

    expect(biometrics.promptCount).toBe(1);
  });

  test('is enabled again after the PIN when the enrolment changed', async () => {
    const { biometrics } = await launchWithBiometrics('invalidated');
    await waitFor(() => expect(biometrics.promptCount).toBe(1));

    await unlockApp();

    expect(biometrics.isEnabled).toBe(true);
  });
});

describe('a forgotten PIN', () => {
  test('is replaced after the biometric prompt', async () => {
    const services = await openNewPinStep();
    await enterNewPin('567890');
    await waitFor(() => expect(services.keyValueStorage.writes).not.toEqual([]));

    services.biometrics.nextResult = 'failure';
    await restartApp(services);
    await unlockApp('567890');

    expect(screen.getByText('Fone sem fio')).toBeOnTheScreen();
  });

  test('needs the biometric prompt again after 60 s in the background', async () => {
    const services = await openNewPinStep();

    await simulateBackground(services, 60_000);

    expect(screen.queryByText('New PIN')).toBeNull();
  });

  test('cannot be replaced without biometrics', async () => {
    await launchLocked();

    await pressControl('I forgot my PIN');

    expect(screen.getByText('The PIN cannot be recovered')).toBeOnTheScreen();
    expect(screen.queryByText('Create a new PIN')).toBeNull();
  });

  test('allows no erase until the word is typed', async () => {
    await launchLocked();

    await pressControl('I forgot my PIN');
    await pressControl(/^Erase all data/);

    expect(screen.getByRole('button', { name: 'Erase everything' })).toBeDisabled();
  });
});

describe('a step behind the current PIN, after a biometric unlock', () => {
  beforeEach(async () => {
    const services = await launchWithBiometrics('success');
    await pressControl('Settings');
    await pressControl('Erase all data');
    await enterPin('1234');
    await fillField('Type ERASE to confirm', 'ERA');
    await simulateBackground(services, 60_000);
  });

  test('asks for the PIN again', async () => {
    await screen.findByText('Enter your current PIN');

    expect(screen.queryByLabelText('Type ERASE to confirm')).toBeNull();
  });

  test('keeps what was typed', async () => {
    await screen.findByText('Enter your current PIN');

    await enterPin('1234');

    expect(await screen.findByLabelText('Type ERASE to confirm')).toHaveDisplayValue('ERA');
  });
});
