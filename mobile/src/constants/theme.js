export const COLORS = {
  // Too light for text or for a fill under text.
  accent: '#02B97F',
  primary: '#047857',
  primaryDark: '#065F46',
  primaryTint: '#E8F5F0',
  danger: '#B91C1C',
  dangerDark: '#7F1D1D',
  dangerLine: '#FCA5A5',
  dangerTrack: '#FECACA',
  dangerTint: '#FEF2F2',
  warning: '#92400E',
  warningLine: '#FCD34D',
  warningTint: '#FEF3C7',
  text: '#111827',
  secondary: '#4B5563',
  placeholder: '#6B7280',
  inverse: '#FFFFFF',
  inverseTint: 'rgba(255, 255, 255, 0.16)',
  page: '#FFFFFF',
  field: '#F8FAFC',
  fill: '#F3F4F6',
  line: '#E5E7EB',
  strongLine: '#D1D5DB',
  scrim: 'rgba(17, 24, 39, 0.55)',
};

/** A foreground, a background and a border for each kind of status. */
export const TONES = {
  success: { color: COLORS.primary, tint: COLORS.primaryTint, line: COLORS.line },
  warning: { color: COLORS.warning, tint: COLORS.warningTint, line: COLORS.warningLine },
  danger: { color: COLORS.danger, tint: COLORS.dangerTint, line: COLORS.dangerLine },
  neutral: { color: COLORS.secondary, tint: COLORS.fill, line: COLORS.line },
  strong: { color: COLORS.inverse, tint: COLORS.text, line: COLORS.text },
  onDanger: { color: COLORS.inverse, tint: COLORS.dangerDark, line: COLORS.dangerDark },
};

export const FONT_FAMILIES = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semiBold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
};

export const RADII = { field: 12, card: 16, sheet: 20, pill: 999 };

export const PAGE_PADDING = 20;
export const MIN_TARGET_SIZE = 48;
/** Text in headers, footers and the tab bar stops growing here, so that the content keeps its room. */
export const CHROME_MAX_TEXT_SCALE = 1.3;
