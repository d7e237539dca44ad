import { formatCents } from '../../domain/money';
import { parseMoneyInput } from './moneyInput';

test('fills from the cents as digits are typed', () => {
  let text = '';
  for (const digit of '20000') {
    text = formatCents(parseMoneyInput(text + digit, text).cents);
  }

  expect(text).toBe('R$ 200,00');
});

test('keeps filling from the cents when typing outruns rendering', () => {
  expect(parseMoneyInput('20', 'R$ 0,02', '2')).toEqual({ cents: 20 });
});

test('drops the last digit on backspace', () => {
  expect(parseMoneyInput('R$ 123,4', 'R$ 123,45')).toEqual({ cents: 12_34 });
});

test('empties the field when the last significant digit is deleted', () => {
  expect(parseMoneyInput('R$ 0,0', 'R$ 0,05')).toEqual({ cents: null });
});

test.each([
  ['200', '', 200_00],
  ['R$ 1.234,56', 'R$ 10,00', 1_234_56],
  ['R$ 10,0012,5', 'R$ 10,00', 12_50],
])('reads the paste "%s" over "%s" as %i cents', (text, previousText, cents) => {
  expect(parseMoneyInput(text, previousText)).toEqual({ cents });
});

test('rejects pasted text that is no amount', () => {
  expect(parseMoneyInput('pedido 4521', 'R$ 10,00')).toEqual({ error: 'amountInvalid' });
});

test('rejects a digit beyond the largest amount', () => {
  expect(parseMoneyInput('R$ 9.999.999,999', 'R$ 9.999.999,99')).toEqual({
    error: 'amountTooLarge',
  });
});

test('keeps the sign of an imported negative amount', () => {
  expect(parseMoneyInput('-R$ 1,205', '-R$ 1,20')).toEqual({ cents: -12_05 });
});

test('reads a second paste as a paste although it resembles the first', () => {
  expect(parseMoneyInput('200', 'R$ 20,00', '20')).toEqual({ cents: 200_00 });
});
