export type Tone = 'green' | 'blue' | 'red' | 'amber' | 'indigo' | 'neutral';

/** Colors that are the same in both themes. */
const FIXED_COLORS = {
  onGradient: '#FFFFFF',
  onGradientSecondary: '#F0FDF4',
  onGradientNegative: '#FECACA',
  gradientStart: '#14532D',
  gradientInset: 'rgba(0, 0, 0, 0.25)',
  gradientRaised: 'rgba(255, 255, 255, 0.14)',
  danger: '#DC2626',
  onDanger: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.55)',
  greenFill: '#22C55E',
  blueFill: '#3B82F6',
  redFill: '#FCA5A5',
  amberFill: '#F59E0B',
  neutralFill: '#9CA3AF',
};

/** Each tone has a text color and a tint, with a contrast of at least 4.5:1. */
export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#F9FAFB',
  surface: '#FFFFFF',
  surfaceVariant: '#F3F4F6',
  surfaceRaised: '#FFFFFF',
  border: '#E5E7EB',
  text: '#111827',
  secondary: '#4B5563',
  tertiary: '#6B7280',
  primary: '#15803D',
  onPrimary: '#FFFFFF',
  mutedGreenFill: '#BBF0CF',
  green: '#15803D',
  greenTint: '#DCFCE7',
  blue: '#1D4ED8',
  blueTint: '#DBEAFE',
  red: '#B91C1C',
  redTint: '#FEE2E2',
  amber: '#92400E',
  amberTint: '#FEF3C7',
  indigo: '#4338CA',
  indigoTint: '#E0E7FF',
  neutral: '#4B5563',
  neutralTint: '#F3F4F6',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  background: '#000000',
  surface: '#1F1F23',
  surfaceVariant: '#2D2D30',
  surfaceRaised: '#4A4A4F',
  border: '#3A3A3D',
  text: '#FFFFFF',
  secondary: '#D4D4D8',
  tertiary: '#A1A1AA',
  primary: '#4ADE80',
  onPrimary: '#052E16',
  mutedGreenFill: '#22573A',
  green: '#4ADE80',
  greenTint: '#12301F',
  blue: '#93C5FD',
  blueTint: '#172746',
  red: '#FCA5A5',
  redTint: '#3D1D1F',
  amber: '#FCD34D',
  amberTint: '#3A2A0C',
  indigo: '#A5B4FC',
  indigoTint: '#25244D',
  neutral: '#D4D4D8',
  neutralTint: '#2D2D30',
};

export const GRADIENTS = {
  header: {
    backgroundColor: '#166534',
    backgroundImage: 'linear-gradient(135deg, #14532D, #166534 45%, #15803D)',
  },
  /** Horizontal, so that the scrolling header joins the fixed strip behind the status bar without a seam. */
  dashboard: {
    backgroundColor: '#166534',
    backgroundImage: 'linear-gradient(90deg, #14532D, #166534 45%, #15803D)',
  },
  action: {
    backgroundColor: '#15803D',
    backgroundImage: 'linear-gradient(135deg, #22C55E, #15803D)',
  },
};
