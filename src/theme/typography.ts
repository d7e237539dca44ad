/** PostScript names, which select the same file on Android and iOS. */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

/** Body text follows the system's text size up to 200%; text that is already large grows less. */
const TEXT_VARIANTS = {
  display: { size: 36, lineHeight: 44, weight: 'bold', maxScale: 1.25 },
  title: { size: 24, lineHeight: 30, weight: 'bold', maxScale: 1.4 },
  amount: { size: 20, lineHeight: 26, weight: 'bold', maxScale: 1.6 },
  heading: { size: 16, lineHeight: 22, weight: 'semibold', maxScale: 1.8 },
  label: { size: 15, lineHeight: 20, weight: 'semibold', maxScale: 1.8 },
  body: { size: 14, lineHeight: 20, weight: 'regular', maxScale: 2 },
  note: { size: 13, lineHeight: 18, weight: 'regular', maxScale: 2 },
  caption: { size: 12, lineHeight: 16, weight: 'regular', maxScale: 2 },
  /** For options that share one line. */
  option: { size: 13, lineHeight: 18, weight: 'semibold', maxScale: 1.35 },
  /** For labels in columns of fixed width: tabs and chart axes. */
  compact: { size: 12, lineHeight: 16, weight: 'medium', maxScale: 1.05 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export interface FontStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

/**
 * Returns `variant` at the system's `fontScale`. The theme applies the scale, with native scaling off,
 * because amounts and table columns are fitted from the rendered size.
 */
export function getFontStyle(variant: TextVariant, fontScale: number): FontStyle {
  const { size, lineHeight, weight, maxScale } = TEXT_VARIANTS[variant];
  const scale = Math.min(fontScale, maxScale);
  return {
    fontFamily: FONT_FAMILIES[weight],
    fontSize: size * scale,
    lineHeight: Math.round(lineHeight * scale),
  };
}

const DIGIT_WIDTH_EM = 0.66;
const SEPARATOR_WIDTH_EM = 0.32;

/** Returns an upper bound on the width of a formatted amount in Inter, as a multiple of the font size. */
export function estimateAmountWidthEm(text: string): number {
  const separatorCount = text.match(/[.,\s]/g)?.length ?? 0;
  return (text.length - separatorCount) * DIGIT_WIDTH_EM + separatorCount * SEPARATOR_WIDTH_EM;
}
