import { buildValueAxis } from './valueAxis';

test.each([
  { values: [2_140, 2_890], expected: { stepSize: 289, domain: [0, 10] } },
  { values: [-250, 750], expected: { stepSize: 100, domain: [-3, 8] } },
  { values: [0, 0], expected: { stepSize: 0.1, domain: [0, 10] } },
])('covers $values with whole steps', ({ values, expected }) => {
  expect(buildValueAxis(values)).toEqual(expected);
});
