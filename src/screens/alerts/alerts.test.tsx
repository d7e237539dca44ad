import { screen, waitFor } from '@testing-library/react-native';
import {
  changeAppState,
  fillField,
  pressControl,
  pressInSheet,
  setSwitch,
  submitForm,
} from '../../../test/actions';
import { buildSale } from '../../../test/builders';
import { buildDasPayments } from '../../../test/dasBuilders';
import { createFakeServices, type FakeServices } from '../../../test/fakes/services';
import { launchApp, renderApp, unlockApp } from '../../../test/renderApp';
import { seedStorage } from '../../../test/store';

const LIMIT_TITLE = 'You have reached your limit for October';
const DAS_TITLE = 'The DAS for September is due on 20 Oct';
const UP_TO_DATE = { dasPayments: buildDasPayments('2025-03', '2026-08') };

function createPermittedServices(options = {}) {
  const services = createFakeServices(options);
  services.notifications.isGranted = true;
  return services;
}

async function resumeAppAt({ clock }: FakeServices, localTimestamp: string) {
  await changeAppState('background');
  clock.setNow(localTimestamp);
  await changeAppState('active');
}

describe('banners', () => {
  test('a banner shows beside the toast of the save that raised it, without permission', async () => {
    await renderApp({ profile: { mode: 'CPF' } });

    await pressControl('Add');
    await fillField('Total sale value', '3.000,00');
    await submitForm('Save sale');

    expect(screen.getByText('Sale saved')).toBeOnTheScreen();
    expect(screen.getByText(LIMIT_TITLE)).toBeOnTheScreen();
  });

  test('two alerts show one after the other', async () => {
    await renderApp({ profile: { mode: 'CPF' }, sales: [buildSale({ grossValue: 6_000_00 })] });
    expect(screen.getByText(LIMIT_TITLE)).toBeOnTheScreen();

    await pressControl('Dismiss alert');

    expect(screen.getByText('Carnê-Leão may be due for October')).toBeOnTheScreen();
  });

  test('an alert waits until the app is unlocked', async () => {
    const services = await renderApp(UP_TO_DATE, createPermittedServices());

    await resumeAppAt(services, '2026-10-18T10:00');
    expect(services.notifications.shown).toEqual([]);
    await unlockApp();

    expect(screen.getByText(DAS_TITLE)).toBeOnTheScreen();
  });

  test('a banner that the lock interrupts shows again, with no second notification', async () => {
    const services = await renderApp(UP_TO_DATE, createPermittedServices({ today: '2026-10-18' }));

    await resumeAppAt(services, '2026-10-18T11:00');
    await unlockApp();

    expect(screen.getByText(DAS_TITLE)).toBeOnTheScreen();
    expect(services.notifications.shown).toHaveLength(1);
  });

  test('a press on the DAS banner opens the guide', async () => {
    await renderApp(UP_TO_DATE, createFakeServices({ today: '2026-10-18' }));

    await pressControl(new RegExp(DAS_TITLE), 'alert');

    expect(await screen.findByText('DAS guide')).toBeOnTheScreen();
  });

  test('a switch to CPF mode removes the DAS banner', async () => {
    await renderApp(UP_TO_DATE, createFakeServices({ today: '2026-10-18' }));
    expect(screen.getByText(DAS_TITLE)).toBeOnTheScreen();

    await pressControl('CPF', 'radio');

    expect(screen.queryByText(DAS_TITLE)).toBeNull();
  });
});

describe('reminders', () => {
  test('a locked launch schedules them, with no amount or taxpayer number', async () => {
    const services = createPermittedServices();
    await seedStorage(services, UP_TO_DATE);

    const { notifications } = await launchApp(services);

    await waitFor(() => expect(notifications.scheduled[0]?.title).toBe(DAS_TITLE));
    expect(JSON.stringify(notifications.scheduled)).not.toMatch(/R\$|\d,\d\d|ABC/);
  });

  test("the guide's invitation asks for permission and schedules them", async () => {
    const { notifications } = await renderApp(UP_TO_DATE);
    await pressControl(/^DAS for September/);
    expect(notifications.isGranted).toBe(false);

    await pressControl(/Turn on DAS reminders/);

    await waitFor(() => expect(notifications.scheduled).toHaveLength(24));
  });

  test("a payment cancels its month's reminders", async () => {
    const { notifications } = await renderApp(UP_TO_DATE, createPermittedServices());
    await pressControl(/^DAS for September/);

    await pressControl(/^September,/);
    await pressInSheet('DAS for September 2026', 'Mark paid');

    await waitFor(() => expect(notifications.scheduled[0].id).toBe('dasSoon-2026-10'));
  });

  test('turning notifications off cancels them', async () => {
    const { notifications } = await renderApp(UP_TO_DATE, createPermittedServices());
    await pressControl('Settings');
    expect(notifications.scheduled).toHaveLength(24);

    await setSwitch('Notifications', false);

    await waitFor(() => expect(notifications.scheduled).toEqual([]));
  });

  test('a denied permission leads to the system settings', async () => {
    const { notifications } = await renderApp(UP_TO_DATE);
    notifications.willGrantPermission = false;
    await pressControl('Settings');

    await setSwitch('Notifications', true);
    await pressControl(/^Notifications are blocked/);

    await waitFor(() => expect(notifications.settingsOpenCount).toBe(1));
  });

  test('a permission granted in the system settings schedules them on return', async () => {
    const { notifications } = await renderApp(UP_TO_DATE);

    await changeAppState('background');
    notifications.isGranted = true;
    await changeAppState('active');

    await waitFor(() => expect(notifications.scheduled).toHaveLength(24));
  });
});
