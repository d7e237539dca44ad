import { MAX_CENTS } from '../../domain/money';
import { formatAmountCell, formatTextCell } from './csv';

test.each(['=SOMA(A1:A9)', '+55 11', '-10% off', '-5,00', '@loja', '\t=1+1', '\r=1+1'])(
  'keeps %j from being read as a formula',
  text => {
    expect(formatTextCell(text)).toBe(`'${text}`);
  },
);

test.each(['2000001234567891', '007', '260713E12', '1/2'])(
  'keeps %j from being read as a number or a date',
  text => {
    expect(formatTextCell(text)).toBe(`'${text}`);
  },
);

test.each(['Fone sem fio', '2 canecas', 'Cabo USB-C', ''])('leaves %j unchanged', text => {
  expect(formatTextCell(text)).toBe(text);
});

test.each([
  [5, '0,05'],
  [-3_30, '-3,30'],
  [-0, '0,00'],
  [MAX_CENTS, '9999999,99'],
])('writes %i cents as %s', (cents, expected) => {
  expect(formatAmountCell(cents)).toBe(expected);
});
