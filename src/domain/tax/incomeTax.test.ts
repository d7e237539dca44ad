import { estimateIncomeTax } from './incomeTax';
import { INCOME_TAX_TABLES } from './tables';

test.each([
  [3_036_00, 0],
  [4_000_00, 0],
  [5_000_00, 0],
  [7_607_20, 1_016_27],
])("Receita's example for 2026: an income of %i cents owes %i", (income, expected) => {
  expect(estimateIncomeTax(income, '2026-01')?.tax).toBe(expected);
});

test('gives each step for an income with a partial reduction', () => {
  expect(estimateIncomeTax(6_000_00, '2026-01')).toMatchObject({
    discount: 607_20,
    base: 5_392_80,
    rateBasisPoints: 2750,
    taxAtRate: 1_483_02,
    deduction: 908_73,
    reduction: 179_75,
    tax: 394_54,
  });
});

test('rounds the tax half up', () => {
  // 15% of a base of 3.000,10 is 450,015.
  expect(estimateIncomeTax(3_607_30, '2025-12')?.taxAtRate).toBe(450_02);
});

test.each([
  ['2024-02', 133_84],
  ['2025-04', 133_84],
  ['2025-05', 114_76],
  ['2025-12', 114_76],
  ['2027-01', 0],
])('an income of 4.000,00 in %s owes %i cents', (month, expected) => {
  expect(estimateIncomeTax(4_000_00, month)?.tax).toBe(expected);
});

test('gives no estimate before the first table', () => {
  expect(estimateIncomeTax(9_000_00, '2024-01')).toBeNull();
});

test('a negative income owes nothing', () => {
  expect(estimateIncomeTax(-100_00, '2026-01')).toMatchObject({ base: 0, tax: 0 });
});

describe.each(INCOME_TAX_TABLES)('the table from $from', ({ from, legalExemption }) => {
  test('owes nothing at its legal exemption', () => {
    expect(estimateIncomeTax(legalExemption, from)?.tax).toBe(0);
  });

  test('never gives less tax for more income', () => {
    const taxes = Array.from(
      { length: 9_000 },
      (_, reais) => estimateIncomeTax(reais * 100, from)!.tax,
    );

    expect(taxes).toEqual([...taxes].sort((first, second) => first - second));
  });
});
