import { computeLimitProgress } from './limitProgress';

test.each([
  [2_259_19, 79, 'below80'],
  [2_259_20, 80, 'reached80'],
  [2_823_99, 99, 'reached80'],
  [2_824_00, 100, 'reached100'],
  [-50_00, 0, 'below80'],
])('%i of 282400 cents is %i%% and %s', (used, percent, level) => {
  expect(computeLimitProgress(used, 2_824_00)).toMatchObject({ percent, level });
});

test('nothing remains above the limit', () => {
  expect(computeLimitProgress(130_00, 100_00)).toMatchObject({ remaining: 0, excess: 30_00 });
});
