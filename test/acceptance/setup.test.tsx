import { screen } from '@testing-library/react-native';
import { fillField, pressControl } from '../actions';
import { launchApp } from '../renderApp';
import { completeSecuritySteps, openProfileStep } from '../setupActions';

test('check 1: a fresh CPF setup shows zero cards, the first-sale prompt and no DAS', async () => {
  await launchApp();

  await openProfileStep('I am self-employed');
  await fillField('Your name', 'Meu trabalho');
  await fillField('CPF', '12345678909');
  await pressControl('Continue');
  await completeSecuritySteps('1234');

  expect(screen.getByText('Record your first sale')).toBeOnTheScreen();
  expect(screen.getByRole('summary', { name: /Profit today/ })).toHaveTextContent(/todayR\$ 0,00/);
  expect(screen.getByRole('summary', { name: /Profit this year/ })).toHaveTextContent(
    /yearR\$ 0,00/,
  );
  expect(screen.queryByText(/DAS/)).toBeNull();
});
