import {
  getAnnualCeiling,
  getStatutoryCeiling,
  listCeilingYears,
  prorateCeiling,
  setAnnualCeiling,
} from './ceiling';

test.each([
  [2019, 81_000_00],
  [2026, 81_000_00],
  [2027, 110_000_00],
  [2028, 140_000_00],
  [2031, 140_000_00],
])('the statutory ceiling of %i is %i cents', (year, expected) => {
  expect(getStatutoryCeiling(year)).toBe(expected);
});

test('an edited ceiling applies to its year only', () => {
  const profile = { annualCeilingByYear: setAnnualCeiling({}, 2026, 90_000_00) };

  expect(getAnnualCeiling(profile, 2026)).toBe(90_000_00);
  expect(getAnnualCeiling(profile, 2027)).toBe(110_000_00);
});

test('setting the statutory ceiling removes the override', () => {
  expect(setAnnualCeiling({ 2026: 90_000_00 }, 2026, 81_000_00)).toEqual({});
});

test.each([
  [81_000_00, '2027-07-31', 40_500_00],
  [110_000_00, '2027-07-01', 55_000_02],
  [110_000_00, '2027-12-15', 9_166_67],
  [110_000_00, '2027-01-20', 110_000_00],
  [110_000_00, '2026-07-01', 110_000_00],
  [110_000_00, '2028-01-01', 0],
])(
  'a ceiling of %i cents with an opening on %s gives %i in 2027',
  (ceiling, openingDate, expected) => {
    expect(prorateCeiling(ceiling, openingDate, 2027)).toBe(expected);
  },
);

test('lists the years back to the opening', () => {
  expect(listCeilingYears('2025-03-10', 2027)).toEqual([2027, 2026, 2025]);
});
