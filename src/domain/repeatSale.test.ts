import { buildSale } from '../../test/builders';
import { buildRepeatSale } from './repeatSale';

test('prices one unit of a sale of several', () => {
  const sale = buildSale({ quantity: 4, grossValue: 200_00, feeValue: 20_00 });

  expect(buildRepeatSale(sale, [])).toMatchObject({
    quantity: 1,
    grossValue: 50_00,
    feeValue: 5_00,
  });
});

test('uses the current fee of the channel', () => {
  const channel = { id: 'shopee', name: 'Shopee', feeBasisPoints: 2000, fixedFee: 4_00 };

  expect(
    buildRepeatSale(buildSale({ channelId: 'shopee', feeValue: 1_00 }), [channel]),
  ).toMatchObject({ feeType: 'amount', feeValue: 24_00 });
});

test('keeps an unknown cost unknown', () => {
  expect(buildRepeatSale(buildSale({ unitCost: null }), []).unitCost).toBeNull();
});

test('does not repeat the credits of an imported order', () => {
  expect(buildRepeatSale(buildSale({ feeValue: -3_00, shipping: -5_00 }), [])).toMatchObject({
    feeValue: 0,
    shipping: 0,
  });
});
