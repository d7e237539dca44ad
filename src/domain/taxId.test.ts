import { formatTaxId, isValidTaxId } from './taxId';

test.each([
  ['MEI', '11.222.333/0001-81'],
  ['MEI', '12.ABC.345/01DE-35'],
  ['MEI', '12abc34501de35'],
  ['CPF', '123.456.789-09'],
  ['CPF', '12345678909'],
])('accepts the %s number %s', (mode, text) => {
  expect(isValidTaxId(mode, text)).toBe(true);
});

test.each([
  ['MEI', '12.ABC.345/01DE-36'],
  ['MEI', '00.000.000/0000-00'],
  ['MEI', '123.456.789-09'],
  ['CPF', '123.456.789-08'],
  ['CPF', '111.111.111-11'],
  ['CPF', ''],
])('rejects the %s number "%s"', (mode, text) => {
  expect(isValidTaxId(mode, text)).toBe(false);
});

test('punctuates and upper-cases a partial CNPJ', () => {
  expect(formatTaxId('MEI', '12abc3')).toBe('12.ABC.3');
});
