import * as fc from 'fast-check';
import { wrapText } from './wrapText';

test('breaks between words', () => {
  expect(wrapText('caneca de barro', 6)).toEqual(['caneca de ', 'barro']);
});

test('breaks inside a word that is wider than a line', () => {
  expect(wrapText('WWWWW', 2)).toEqual(['WW', 'WW', 'W']);
});

test('keeps a surrogate pair on one line', () => {
  expect(wrapText('🎁🎁', 2)).toEqual(['🎁', '🎁']);
});

test('loses no character of any text', async () => {
  const text = fc.array(fc.string({ unit: 'grapheme' })).map(words => words.join(' '));
  const property = fc.property(text, fc.nat(30), (value, maxWidth) => {
    expect(wrapText(value, maxWidth).join('')).toBe(value);
  });

  await fc.assert(property, { seed: 2026 });
});
