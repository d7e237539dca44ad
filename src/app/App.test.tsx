import { act, screen } from '@testing-library/react-native';
import { changeAppState, fillField, pressControl, submitForm } from '../../test/actions';
import { buildSale } from '../../test/builders';
import { createFakeServices } from '../../test/fakes/services';
import { launchApp, renderApp, restartApp, unlockApp } from '../../test/renderApp';
import { seedStorage } from '../../test/store';
import { presentToast } from '../components/overlays/toast';

describe('after a failed read', () => {
  async function launchWithReadError() {
    const services = createFakeServices();
    await seedStorage(services, { sales: [buildSale()] });
    jest.spyOn(services.keyStorage, 'readKey').mockRejectedValueOnce(new Error('E_INTERNAL_ERROR'));
    await launchApp(services);
    await screen.findByText('We could not open your data');
    return services;
  }

  test('trying again finds the data', async () => {
    await launchWithReadError();

    await pressControl('Try again');
    await unlockApp();

    expect(screen.getByText('Fone sem fio')).toBeOnTheScreen();
  });

  test('erasing leads to setup', async () => {
    const { keyValueStorage } = await launchWithReadError();

    await pressControl(/^Erase all data/);
    await fillField('Type ERASE to confirm', 'erase ');
    await pressControl('Erase everything');

    expect(await screen.findByText('Get started')).toBeOnTheScreen();
    expect(keyValueStorage.rows.size).toBe(0);
  });
});

describe('after a failed write', () => {
  async function saveWithWriteError() {
    const services = await renderApp();
    const setMany = jest
      .spyOn(services.keyValueStorage, 'setMany')
      .mockRejectedValue(new Error('SQLITE_FULL'));
    await pressControl('Add');
    await fillField('Total sale value', '80,00');
    await fillField('What did you sell?', 'Caneca');
    await submitForm('Save sale');
    return { services, setMany };
  }

  test('the sale stays on screen with a toast', async () => {
    await saveWithWriteError();

    expect(await screen.findByText('Could not save to this phone')).toBeOnTheScreen();
    expect(screen.getByText('Caneca')).toBeOnTheScreen();
  });

  test('a retry stores the sale', async () => {
    const { services, setMany } = await saveWithWriteError();

    setMany.mockRestore();
    await screen.findByText('Everything is saved now');
    await restartApp(services);
    await unlockApp();

    expect(screen.getByText('Caneca')).toBeOnTheScreen();
  });
});

test('moves to the new day when the app resumes after midnight', async () => {
  const { clock } = await renderApp({ sales: [buildSale()] });

  clock.setNow('2026-10-15T00:00:10');
  await changeAppState('active');

  expect(screen.getByRole('button', { name: /^Fone sem fio, Yesterday/ })).toBeOnTheScreen();
});

test('a toast that the lock interrupts is gone after unlocking', async () => {
  const { clock } = await renderApp();
  await act(() => presentToast('success', { title: 'Sale saved' }));

  await changeAppState('background');
  clock.advanceTime(60_000);
  await changeAppState('active');
  await unlockApp();

  expect(screen.queryByText('Sale saved')).toBeNull();
});
