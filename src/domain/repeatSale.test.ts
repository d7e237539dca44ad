import { buildSale } from '../../test/builders';
import { buildProduct } from './repeatSale';

test('prices one unit of a sale of several', () => {
  const sale = buildSale({ quantity: 4, grossValue: 200_00, feeValue: 20_00 });

  expect(buildProduct(sale, [], 'MEI')).toMatchObject({
    quantity: 1,
    grossValue: 50_00,
    feeValue: 5_00,
  });
});

test('keeps an unknown cost unknown', () => {
  expect(buildProduct(buildSale({ unitCost: null }), [], 'MEI').unitCost).toBeNull();
});

test('does not repeat the credits of an imported order', () => {
  expect(buildProduct(buildSale({ feeValue: -3_00, shipping: -5_00 }), [], 'MEI')).toMatchObject({
    feeValue: 0,
    shipping: 0,
  });
});

test('drops the payer in MEI mode, whose form does not show it', () => {
  expect(buildProduct(buildSale({ payerType: 'company' }), [], 'MEI').payerType).toBeUndefined();
});
