import { applyChanges, createCollection, sortNewestFirst } from './collection';

const september = { id: 'a', date: '2026-09-30' };
const firstOfOctober = { id: 'b', date: '2026-10-01' };
const secondOfOctober = { id: 'c', date: '2026-10-02' };
const collection = createCollection([september, firstOfOctober, secondOfOctober]);

test('keeps the reference of a month that a change does not affect', () => {
  const changed = applyChanges(collection, { removed: [firstOfOctober] });

  expect(changed.byMonth['2026-09']).toBe(collection.byMonth['2026-09']);
});

test('moves a record whose date changes to another month', () => {
  const moved = { ...september, date: '2026-10-03' };

  expect(applyChanges(collection, { removed: [september], added: [moved] }).byMonth).toEqual({
    '2026-10': [firstOfOctober, secondOfOctober, moved],
  });
});

test('keeps the index of a record edited within its month', () => {
  const edited = { ...firstOfOctober, date: '2026-10-09' };

  expect(
    applyChanges(collection, { removed: [firstOfOctober], added: [edited] }).byMonth['2026-10'],
  ).toEqual([edited, secondOfOctober]);
});

test('sorts the last inserted record of a date first', () => {
  const insertedLater = { id: 'd', date: '2026-10-01' };

  expect(sortNewestFirst([secondOfOctober, firstOfOctober, insertedLater])).toEqual([
    secondOfOctober,
    insertedLater,
    firstOfOctober,
  ]);
});
