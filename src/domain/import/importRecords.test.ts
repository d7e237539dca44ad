import { getDefaultActivity } from './importRecords';

test.each([
  ['cardTerminal', ['service'], 'service'],
  ['cardTerminal', ['service', 'manufacturing'], 'manufacturing'],
  ['shopee', ['service'], 'resale'],
] as const)('a %s file of a business with %j starts as %s', (source, activities, expected) => {
  expect(getDefaultActivity(source, activities)).toBe(expected);
});
