import * as fc from 'fast-check';
import {
  applyBasisPoints,
  formatBasisPoints,
  formatCents,
  MAX_CENTS,
  parseBasisPoints,
  parseCents,
} from './money';

describe('parseCents', () => {
  test.each([
    ['1.234,56', 123456],
    ['R$ 1.234,56', 123456],
    ['R$\u00A01.234,56', 123456],
    ['1234.56', 123456],
    ['1,234.56', 123456],
    ['12,5', 1250],
    ['200', 20000],
    ['1.500', 150000],
    [' 0,07 ', 7],
    ['9.999.999,99', MAX_CENTS],
  ])('reads %s as %i cents', (text, expected) => {
    expect(parseCents(text)).toBe(expected);
  });

  test.each(['', 'R$', 'abc', '1,2,3', '1.23.4', '12,345', '0.500', '1e3', '-5', '10.000.000,00'])(
    'returns null for "%s"',
    text => {
      expect(parseCents(text)).toBeNull();
    },
  );

  test('reads back any formatted amount', async () => {
    await fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_CENTS }), cents => {
        expect(parseCents(formatCents(cents))).toBe(cents);
      }),
      { seed: 1 },
    );
  });
});

test.each([
  [0, 'R$ 0,00'],
  [-0, 'R$ 0,00'],
  [5, 'R$ 0,05'],
  [123456, 'R$ 1.234,56'],
  [-330, '-R$ 3,30'],
  [MAX_CENTS, 'R$ 9.999.999,99'],
])('formats %i cents as %s', (cents, expected) => {
  expect(formatCents(cents)).toBe(expected);
});

test.each([
  [30_00, 435, 1_31],
  [55_00, 1990, 10_95],
  [200_00, 1000, 20_00],
  [1, 4999, 0],
  [MAX_CENTS, 10_000, MAX_CENTS],
])('rounds %i cents at %i basis points half up to %i', (cents, basisPoints, expected) => {
  expect(applyBasisPoints(cents, basisPoints)).toBe(expected);
});

test.each([
  ['10', 1000],
  ['4,35', 435],
  ['19.9', 1990],
  [',5', 50],
  ['12,', 1200],
  ['7 %', 700],
  [',', null],
  ['4,355', null],
  ['-1', null],
])('reads the percentage "%s" as %s basis points', (text, expected) => {
  expect(parseBasisPoints(text)).toBe(expected);
});

test.each([
  [0, '0'],
  [1000, '10'],
  [1990, '19,9'],
  [435, '4,35'],
  [10_000, '100'],
])('formats %i basis points as %s', (basisPoints, expected) => {
  expect(formatBasisPoints(basisPoints)).toBe(expected);
});
