import { screen } from '@testing-library/react-native';
import { enterPin } from '../actions';
import { createFakeServices } from '../fakes/services';
import { launchApp } from '../renderApp';
import { seedStorage } from '../store';

test('check 10: five wrong PINs block entry for 30 s with a countdown', async () => {
  const services = createFakeServices();
  await seedStorage(services);
  await launchApp(services);

  for (const remainingCount of [4, 3, 2, 1]) {
    await enterPin('9999');
    await screen.findByText(new RegExp(`Wrong PIN. ${remainingCount} attempt`));
  }
  await enterPin('9999');

  expect(await screen.findByText('Too many attempts. Try again in 0:30.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
  services.clock.advanceTime(12_000);
  expect(await screen.findByText('Too many attempts. Try again in 0:18.')).toBeOnTheScreen();
});
