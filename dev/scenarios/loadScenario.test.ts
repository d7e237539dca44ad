import { getMonth, getYear } from '../../src/domain/dates';
import { selectOverdueDasCount } from '../../src/state/selectors/das';
import { selectCeilingStatus } from '../../src/state/selectors/limits';
import { selectEarlierTreasury } from '../../src/state/selectors/treasury';
import { addHistory } from './addHistory';
import { SCENARIOS } from './loadScenario';

describe.each([
  ['mei', '2026-10-14'],
  ['mei', '2027-01-08'],
  ['large', '2027-01-08'],
])('the %s scenario on %s', (name, today) => {
  const state = { ...addHistory(SCENARIOS[name].generateData(today), today), session: { today } };

  test('has no shortfall from earlier months', () => {
    expect(selectEarlierTreasury(state, getMonth(today)).shortfall).toBe(0);
  });

  test('has no overdue DAS', () => {
    expect(selectOverdueDasCount(state)).toBe(0);
  });

  test('ended the previous year within the ceiling', () => {
    expect(selectCeilingStatus(state, getYear(today) - 1).excess).toBe(0);
  });
});
