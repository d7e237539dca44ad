import { screen } from '@testing-library/react-native';
import { SCENARIOS } from '../dev/scenarios/loadScenario';
import * as chartModule from '../src/components/charts/ColumnChart';
import * as listModule from '../src/components/lists/GroupedList';
import * as rowModule from '../src/components/lists/DeletableRow';
import { listRecords } from '../src/domain/collection';
import { fillField, openTab, pressControl } from './actions';
import { TEST_TODAY } from './fakes/services';
import { renderApp } from './renderApp';

const renderSpies = [
  jest.spyOn(chartModule, 'ColumnChart'),
  jest.spyOn(listModule, 'GroupedList'),
  jest.spyOn(rowModule, 'DeletableRow'),
];
const getRenderCounts = () => renderSpies.map(spy => spy.mock.calls.length);

beforeEach(async () => {
  const { sales, refunds } = SCENARIOS.large.generateData(TEST_TODAY);
  await renderApp({ sales: listRecords(sales), refunds: listRecords(refunds) });
  await openTab('Sales');
});

test('typing in a form renders no list, row or chart', async () => {
  await pressControl('Add');
  const countsBefore = getRenderCounts();

  await fillField('Total sale value', '200,00');
  await fillField('What did you sell?', 'Caneca');
  await fillField('Cost per unit', '50,00');

  expect(countsBefore).not.toContain(0);
  expect(getRenderCounts()).toEqual(countsBefore);
});

test('a search that matches thousands of sales mounts only the visible rows', async () => {
  await pressControl('Search sales');

  await fillField('Search every month', 'a');

  await screen.findByText(/^\d\.\d{3} sales$/);
  expect(screen.getAllByRole('button', { name: /unit/ }).length).toBeLessThan(40);
});
