import { buildDasPayments, buildDasSources } from '../../../test/dasBuilders';
import { listReminders } from './dasReminders';

const NOW = new Date('2026-10-14T10:00');

test('fires at 09:00 three days before the due date and on it', () => {
  expect(listReminders(buildDasSources(), NOW).slice(0, 2)).toMatchObject([
    { kind: 'dasSoon', period: '2026-09', fireAt: new Date('2026-10-17T09:00') },
    { kind: 'dasToday', period: '2026-09', fireAt: new Date('2026-10-20T09:00') },
  ]);
});

test('skips a paid month', () => {
  const sources = buildDasSources({ dasPayments: buildDasPayments('2026-09', '2026-09') });

  expect(listReminders(sources, NOW)[0].period).toBe('2026-10');
});

test.each([
  ['08:59', 'dasSoon'],
  ['09:00', 'dasToday'],
])('at %s on the day of the first reminder, the next is %s', (time, expected) => {
  const sources = buildDasSources({ today: '2026-10-17' });

  expect(listReminders(sources, new Date(`2026-10-17T${time}`))[0].kind).toBe(expected);
});

test("reminds of the previous year's declaration twice in May", () => {
  const reminders = listReminders(buildDasSources(), NOW);

  expect(reminders.filter(({ period }) => period === '2026')).toMatchObject([
    { dueDate: '2027-05-31', fireAt: new Date('2027-05-02T09:00') },
    { dueDate: '2027-05-31', fireAt: new Date('2027-05-28T09:00') },
  ]);
});

test('has no declaration reminder for the year before the opening', () => {
  const sources = buildDasSources({ profile: { openingDate: '2026-02-01' }, today: '2026-03-01' });
  const reminders = listReminders(sources, new Date('2026-03-01T10:00'));

  expect(reminders.map(({ period }) => period)).not.toContain('2025');
});

test('lists no more reminders than the system accepts', () => {
  expect(listReminders(buildDasSources(), NOW)).toHaveLength(24);
});

test('is empty without an opening date', () => {
  expect(listReminders(buildDasSources({ profile: { openingDate: undefined } }), NOW)).toEqual([]);
});
