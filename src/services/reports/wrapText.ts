// The PDF renderers offer no text measurement, so line counts come from upper bounds on glyph widths.

/** Widths in em that no glyph of the group exceeds in regular Helvetica Neue, Arial or Roboto. */
const GLYPH_GROUPS: readonly [characters: string, width: number][] = [
  [" .,:;!'ijlí", 0.3],
  ['frtIÍ()', 0.36],
  ['abcdeghknopqsuvxyzáàâãçéêóôõúü0123456789-/"*?$', 0.6],
  ['ABCDEFGHJKLNOPQRSTUVXYZÁÀÂÃÇÉÊÓÔÕÚÜw&#+<=>', 0.78],
  ['mMW%', 1],
];
/** Covers emoji and other scripts. */
const OTHER_GLYPH_WIDTH = 1.4;

const WIDTH_BY_CHARACTER = new Map(
  GLYPH_GROUPS.flatMap(([characters, width]) =>
    [...characters].map(character => [character, width] as const),
  ),
);

function measureText(text: string): number {
  let width = 0;
  for (const character of text) {
    width += WIDTH_BY_CHARACTER.get(character) ?? OTHER_GLYPH_WIDTH;
  }
  return width;
}

/**
 * Splits `text` into lines of at most `maxWidth` em, as `overflow-wrap: anywhere` does.
 * The lines concatenate to `text`, and a browser needs no more of them.
 */
export function wrapText(text: string, maxWidth: number): string[] {
  if (measureText(text) <= maxWidth) {
    return [text];
  }
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;

  function ensureWidth(width: number): void {
    if (line !== '' && lineWidth + width > maxWidth) {
      lines.push(line);
      line = '';
      lineWidth = 0;
    }
  }

  for (const word of text.match(/[^ ]+ *| +/g) ?? []) {
    ensureWidth(measureText(word));
    for (const character of word) {
      const width = measureText(character);
      ensureWidth(width);
      line += character;
      lineWidth += width;
    }
  }
  return [...lines, line];
}
