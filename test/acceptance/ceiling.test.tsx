import { screen } from '@testing-library/react-native';
import { fillField, pickDate, pressControl } from '../actions';
import { createFakeServices } from '../fakes/services';
import { launchApp } from '../renderApp';
import { completeSecuritySteps, openProfileStep } from '../setupActions';

test.each([
  { today: '2026-10-14', openingDate: '2026-07-06' },
  { today: '2027-01-08', openingDate: '2027-07-06' },
])(
  'check 4: a July opening with a ceiling of 81.000,00 shows a limit of 40.500,00 on $today',
  async ({ today, openingDate }) => {
    await launchApp(createFakeServices({ today }));
    await openProfileStep('I am an MEI');
    await fillField('Business name', 'Loja Exemplo');
    await fillField('CNPJ', '12ABC34501DE35');
    await pickDate(/^Opening date/, openingDate);
    await fillField(/^Annual ceiling/, '81.000,00');
    await pressControl('Continue');
    await completeSecuritySteps('1234');

    expect(screen.getByRole('button', { name: /^MEI ceiling in/ })).toHaveTextContent(
      /of R\$ 40\.500,00/,
    );
  },
);
