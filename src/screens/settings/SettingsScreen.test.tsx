import { screen } from '@testing-library/react-native';
import { enterPin, fillField, pressControl, setSwitch, submitForm } from '../../../test/actions';
import { buildRefund } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/services';
import { renderApp, restartApp, unlockApp } from '../../../test/renderApp';
import { enterNewPin } from '../../../test/setupActions';
import { DARK_COLORS } from '../../theme/colors';

async function openSettings(data = {}, services = createFakeServices()) {
  await renderApp(data, services);
  await pressControl('Settings');
  return services;
}

test('keeps the CNPJ when the profile is edited in CPF mode', async () => {
  await openSettings({ profile: { mode: 'CPF' } });

  await pressControl(/^Loja Exemplo/);
  await fillField('Your name', 'Ateliê Exemplo');
  await submitForm('Save');
  await pressControl('MEI', 'radio');

  expect(
    screen.getByRole('button', { name: 'Ateliê Exemplo, MEI · 12.ABC.345/01DE-35' }),
  ).toBeOnTheScreen();
});

test('switches the language at once', async () => {
  await openSettings();

  await pressControl('Português', 'radio');

  expect(await screen.findByText('Ajustes')).toBeOnTheScreen();
});

test('switches the theme at once', async () => {
  await openSettings();

  await pressControl('Dark', 'radio');

  expect(screen.getByText('Theme')).toHaveStyle({ color: DARK_COLORS.text });
});

test('unlocks with the new PIN after a change', async () => {
  const services = await openSettings();
  await pressControl('Change PIN');
  await enterPin('1234');
  await enterNewPin('24680');
  await screen.findByText('PIN changed');

  await restartApp(services);
  await unlockApp('24680');

  expect(screen.getByText('Loja Exemplo')).toBeOnTheScreen();
});

test.each(['Change PIN', 'Erase all data'])('%s stops at a wrong current PIN', async rowName => {
  await openSettings();

  await pressControl(rowName);
  await enterPin('9999');

  expect(await screen.findByText(/Wrong PIN/)).toBeOnTheScreen();
});

test('disables the biometric switch with an explanation on a device without biometrics', async () => {
  await openSettings();

  expect(await screen.findByText(/no fingerprint or face enrolled/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Unlock with biometrics' })).toBeDisabled();
});

test('leaves biometrics off when its prompt is cancelled', async () => {
  const services = createFakeServices();
  Object.assign(services.biometrics, { availableType: 'face', nextResult: 'failure' });
  await openSettings({}, services);
  await screen.findByText('Fingerprint or face, instead of the PIN');

  await setSwitch('Unlock with biometrics', true);

  expect(await screen.findByText('Biometrics was not turned on')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Unlock with biometrics' }).props.on).toBe(false);
});

test('erasing removes records, files, the key and reminders, and returns to setup', async () => {
  const { fileSystem, keyStorage, keyValueStorage, notifications } = await openSettings({
    refunds: [buildRefund({ attachmentPath: 'receipt' })],
  });
  await fileSystem.createDirectory('/documents/attachments');
  await fileSystem.writeBytes('/documents/attachments/receipt', new Uint8Array(4));
  await fileSystem.writeBytes('/cache/report.pdf', new Uint8Array(4));
  notifications.scheduled = [{ id: 'reminder' }];
  const previousKey = keyStorage.key;

  await pressControl('Erase all data');
  await enterPin('1234');
  await fillField('Type ERASE to confirm', 'ERASE');
  await pressControl('Erase everything');

  await screen.findByText('Get started');
  expect(keyValueStorage.rows.size).toBe(0);
  expect(fileSystem.files.size).toBe(0);
  expect(keyStorage.key).not.toBe(previousKey);
  expect(notifications.scheduled).toEqual([]);
});
