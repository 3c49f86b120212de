export const palette = {
  accent: '#1D4ED8',
  accentDark: '#1E40AF',
  accentLight: '#2563EB',
  accentSoft: '#BFD0FB',
  accentTint: '#EFF4FF',
  text: '#111827',
  textSecondary: '#4B5563',
  textMuted: '#666D7A',
  textInverse: '#FFFFFF',
  page: '#F5F7FA',
  surface: '#FFFFFF',
  surfaceMuted: '#F3F4F6',
  surfaceDark: '#1F2937',
  field: '#F9FAFB',
  track: '#EEF0F4',
  border: '#E5E7EB',
  borderStrong: '#D1D5DB',
  skeleton: '#E8EBF0',
  backdrop: 'rgba(17, 24, 39, 0.55)',
  transparent: 'transparent',
  mapLand: '#F8F8F5',
  mapWater: '#CDDDE6',
};

export const accentGradient = [palette.accentDark, palette.accentLight];

/** `text` on `tint` has a contrast of at least 4.5. `solid` is for bars and map shapes, never for text. */
export const tones = {
  success: { text: '#047857', tint: '#ECFDF5', border: '#A7F3D0', solid: '#10B981' },
  warning: { text: '#B45309', tint: '#FFFBEB', border: '#FDE68A', solid: '#F59E0B' },
  danger: { text: '#B91C1C', tint: '#FEF2F2', border: '#FECACA', solid: '#EF4444' },
  neutral: {
    text: palette.textSecondary,
    tint: palette.surfaceMuted,
    border: palette.border,
    solid: '#9CA3AF',
  },
  accent: {
    text: palette.accent,
    tint: palette.accentTint,
    border: palette.accentSoft,
    solid: palette.accent,
  },
};

/** Credential marks by issuing country. Each is dark enough for white letters. */
export const credentialColors = {
  AT: '#6D28D9',
  BE: '#0E7490',
  CH: '#9D174D',
  DE: '#15803D',
  ES: '#C2410C',
  FR: '#1E40AF',
  other: '#334155',
};

export const fontFamilies = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semiBold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
};

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 32, letterSpacing: -0.4 },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 27, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18, color: palette.textSecondary },
  label: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18, color: palette.textSecondary },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 17, color: palette.textMuted },
  section: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
    color: palette.textMuted,
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 };

export const radii = { input: 12, tile: 14, control: 16, card: 20, sheet: 30, pill: 999 };

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(17, 24, 39, 0.07)' },
  raised: { boxShadow: '0 1px 4px rgba(17, 24, 39, 0.14)' },
  floating: { boxShadow: '0 6px 18px rgba(17, 24, 39, 0.14)' },
  marker: { boxShadow: '0 2px 5px rgba(17, 24, 39, 0.25)' },
  sheet: { boxShadow: '0 -4px 20px rgba(17, 24, 39, 0.12)' },
  accent: { boxShadow: '0 6px 14px rgba(29, 78, 216, 0.3)' },
};

export const MIN_TOUCH_TARGET = 48;

/** Font scale limit for text in controls of a fixed shape, such as plates, chips and markers. */
export const COMPACT_FONT_SCALE = 1.3;
