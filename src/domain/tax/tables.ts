// Every figure that the law changes over time. Each table is in ascending order; a row applies from its month until the next row.
import type { IsoDate, Month } from '../dates';
import type { Cents } from '../money';

interface DatedRow {
  from: Month;
  source: string;
}

/** The `from` of a row that also covers every earlier month. */
const EARLIEST_MONTH: Month = '0000-01';

/** Returns the row of `table` in force in `month`, or undefined before its first row. */
export function findRowInForce<Row extends DatedRow>(
  table: readonly Row[],
  month: Month,
): Row | undefined {
  return table.filter(row => row.from <= month).at(-1);
}

/** Like `findRowInForce`, for a table that starts at `EARLIEST_MONTH`. */
export function getRowInForce<Row extends DatedRow>(table: readonly Row[], month: Month): Row {
  const row = findRowInForce(table, month);
  if (!row) {
    throw new RangeError(`table has no row in force for month ${month}`);
  }
  return row;
}

/** The initial value of the owner's monthly limit in CPF mode. No statement about tax uses it. */
export const DEFAULT_MONTHLY_EXEMPTION: Cents = 2_824_00;

export const MEI_CEILINGS: readonly (DatedRow & { annualCeiling: Cents })[] = [
  { from: EARLIEST_MONTH, annualCeiling: 81_000_00, source: 'LC 123/2006, art. 18-A' },
  { from: '2027-01', annualCeiling: 110_000_00, source: 'LC 238/2026, art. 2; Res. CGSN 198/2026' },
  { from: '2028-01', annualCeiling: 140_000_00, source: 'LC 238/2026, arts. 1 e 10' },
];

/** Years in which an excess of up to 20% does not end the MEI status (Res. CGSN 198, art. 144-G). */
export const YEARS_WITHOUT_EXCESS_EXIT: readonly number[] = [2026];

/** A month in a year after the last row's is an estimate too. */
export const MINIMUM_WAGES: readonly (DatedRow & { wage: Cents; isEstimate?: boolean })[] = [
  { from: '2022-01', wage: 1_212_00, source: 'Salário mínimo de 2022' },
  { from: '2023-01', wage: 1_302_00, source: 'Salário mínimo de janeiro de 2023' },
  { from: '2023-05', wage: 1_320_00, source: 'Salário mínimo de maio de 2023' },
  { from: '2024-01', wage: 1_412_00, source: 'Salário mínimo de 2024' },
  { from: '2025-01', wage: 1_518_00, source: 'Salário mínimo de 2025' },
  { from: '2026-01', wage: 1_621_00, source: 'Salário mínimo de 2026' },
  {
    from: '2027-01',
    wage: 1_741_00,
    isEstimate: true,
    source: 'Projeto de lei orçamentária de 2027',
  },
];

interface DasRates extends DatedRow {
  wageBasisPoints: number;
  goodsTax: Cents;
  servicesTax: Cents;
  /** CBS and IBS, owed for any activity. */
  consumptionTax: Cents;
}

export const DAS_RATES: readonly DasRates[] = [
  {
    from: EARLIEST_MONTH,
    wageBasisPoints: 500,
    goodsTax: 1_00,
    servicesTax: 5_00,
    consumptionTax: 0,
    source: 'LC 123/2006, art. 18-A',
  },
  {
    from: '2027-01',
    wageBasisPoints: 500,
    goodsTax: 1_00,
    servicesTax: 5_00,
    consumptionTax: 1_00,
    source: 'Res. CGSN 190/2026',
  },
];

/** One-off due dates, by reference month. */
export const DAS_EXTENSIONS: Record<Month, { dueDate: IsoDate; source: string }> = {
  '2025-04': { dueDate: '2025-05-28', source: 'Res. CGSN 179' },
};

export interface IncomeTaxTable extends DatedRow {
  /** Tax is `rateBasisPoints` of the base less `deduction`, in the first bracket whose `upTo` holds the base. */
  brackets: readonly { upTo: Cents; rateBasisPoints: number; deduction: Cents }[];
  simplifiedDiscount: Cents;
  legalExemption: Cents;
  /** All of the tax up to `legalExemption`; then `amount` less `rateMillionths` of the income, up to `upTo`. */
  reduction?: { upTo: Cents; amount: Cents; rateMillionths: number };
}

const BRACKETS_SINCE_2025_05: IncomeTaxTable['brackets'] = [
  { upTo: 2_428_80, rateBasisPoints: 0, deduction: 0 },
  { upTo: 2_826_65, rateBasisPoints: 750, deduction: 182_16 },
  { upTo: 3_751_05, rateBasisPoints: 1500, deduction: 394_16 },
  { upTo: 4_664_68, rateBasisPoints: 2250, deduction: 675_49 },
  { upTo: Infinity, rateBasisPoints: 2750, deduction: 908_73 },
];

export const INCOME_TAX_TABLES: readonly IncomeTaxTable[] = [
  {
    from: '2024-02',
    brackets: [
      { upTo: 2_259_20, rateBasisPoints: 0, deduction: 0 },
      { upTo: 2_826_65, rateBasisPoints: 750, deduction: 169_44 },
      { upTo: 3_751_05, rateBasisPoints: 1500, deduction: 381_44 },
      { upTo: 4_664_68, rateBasisPoints: 2250, deduction: 662_77 },
      { upTo: Infinity, rateBasisPoints: 2750, deduction: 896_00 },
    ],
    simplifiedDiscount: 564_80,
    legalExemption: 2_824_00,
    source: 'Lei 14.848/2024',
  },
  {
    from: '2025-05',
    brackets: BRACKETS_SINCE_2025_05,
    simplifiedDiscount: 607_20,
    legalExemption: 3_036_00,
    source: 'Lei 15.191/2025',
  },
  {
    from: '2026-01',
    brackets: BRACKETS_SINCE_2025_05,
    simplifiedDiscount: 607_20,
    legalExemption: 5_000_00,
    reduction: { upTo: 7_350_00, amount: 978_62, rateMillionths: 133_145 },
    source: 'Lei 15.270/2025',
  },
];

/** A Carnê-Leão amount below this carries forward to the next month. */
export const MIN_DARF_AMOUNT: Cents = 10_00;
