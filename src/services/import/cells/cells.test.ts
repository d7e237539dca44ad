import { parseAmountText } from './amountText';
import { parseDateText } from './dateText';

test.each([
  ['R$ 1.234,56', 1_234_56],
  ['1,234.56', 1_234_56],
  ['1 234,5', 1_234_50],
  ['1.234.567', 1_234_567_00],
  ['200', 200_00],
  ['1.686,000000', 1_686_00],
  ['54,908568', 54_91],
  ['0,125', 13],
  ['- 37,80', -37_80],
  ['-R$ 5,00', -5_00],
  ['(5,00)', -5_00],
  ['-0,00', 0],
])('reads the amount %s', (text, cents) => {
  expect(parseAmountText(text)).toMatchObject({ thousands: cents, decimal: cents });
});

test('gives both readings of an amount with three digits after its only separator', () => {
  expect(parseAmountText('1.500')).toMatchObject({ thousands: 1_500_00, decimal: 1_50 });
});

test.each(['', 'R$', 'dez', '1,2,3', '12.34,56', 'US$ 10', '1e3', '#N/A'])(
  'refuses the amount "%s"',
  text => {
    expect(parseAmountText(text)).toBeNull();
  },
);

test.each([
  '16/03/2026',
  '16.3.26',
  '16-03-2026 22:51',
  '2026-03-16T23:30:00-03:00',
  '20260316',
  '16 de março de 2026 22:51 hs.',
  'segunda-feira, 16 de Março de 2026',
  '16-mar-26',
  'March 16, 2026',
  '46097',
])('reads the date %s', text => {
  expect(parseDateText(text).dayFirst).toBe('2026-03-16');
});

test.each(['31/02/2026', '16/03', '16/03 10:20', '16/03/1926', '16 de março', 'ontem'])(
  'refuses the date %s',
  text => {
    expect(parseDateText(text)).toEqual({ dayFirst: null, monthFirst: null });
  },
);
