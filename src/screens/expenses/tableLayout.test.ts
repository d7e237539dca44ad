import { MAX_CENTS, sumBy } from '../../domain/money';
import { computeTableLayout } from './tableLayout';

test('keeps the label beside ordinary amounts', () => {
  expect(
    computeTableLayout([{ day: 40_50, month: 374_90, year: 3_580_40 }], 326, 14),
  ).toMatchObject({ isStacked: false, fontSize: 14 });
});

test('fits three columns of the largest amount on a narrow screen', () => {
  const { isStacked, columnWidths } = computeTableLayout(
    [{ day: MAX_CENTS, month: MAX_CENTS, year: MAX_CENTS }],
    256,
    28,
  );

  expect(isStacked).toBe(true);
  expect(sumBy(columnWidths, width => width)).toBeCloseTo(256);
});
