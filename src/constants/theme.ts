import { Platform } from 'react-native';
import type { Phase } from '../timer/phases';
import type { PhaseKind } from '../timer/workout';
import { FONT_NAMES } from './fonts';

export interface Palette {
  isDark: boolean;
  page: string;
  card: string;
  foreground: string;
  mutedForeground: string;
  line: string;
  /** For the edge of an input, which needs a contrast of 3. */
  strongLine: string;
  accent: string;
  deepAccent: string;
  onAccent: string;
  accentForeground: string;
  accentTint: string;
  ring: string;
  successForeground: string;
  successTint: string;
  warningForeground: string;
  warningTint: string;
  danger: string;
  dangerForeground: string;
  dangerTint: string;
  scrim: string;
  shadow: string;
  raisedShadow: string;
}

export const LIGHT_PALETTE: Palette = {
  isDark: false,
  page: '#F9FAFB',
  card: '#FFFFFF',
  foreground: '#111827',
  mutedForeground: '#566070',
  line: '#E2E5EA',
  strongLine: '#868E9C',
  accent: '#2563EB',
  deepAccent: '#172554',
  onAccent: '#FFFFFF',
  accentForeground: '#1D4ED8',
  accentTint: '#E3ECFE',
  ring: '#2563EB',
  successForeground: '#0F6B5F',
  successTint: '#D5F7EF',
  warningForeground: '#85400B',
  warningTint: '#FEF3C7',
  danger: '#DC2626',
  dangerForeground: '#B91C1C',
  dangerTint: '#FEE8E8',
  scrim: 'rgba(15, 23, 42, 0.55)',
  shadow: '0 4px 16px rgba(15, 23, 42, 0.07)',
  raisedShadow: '0 -2px 20px rgba(15, 23, 42, 0.12)',
};

export const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  isDark: true,
  page: '#0F172A',
  card: '#1E293B',
  foreground: '#F9FAFB',
  mutedForeground: '#A8B3C4',
  line: '#334155',
  strongLine: '#7485A0',
  accentForeground: '#93C5FD',
  accentTint: '#22385F',
  ring: '#3B82F6',
  successForeground: '#5EEAD4',
  successTint: '#134040',
  warningForeground: '#FCD34D',
  warningTint: '#42330F',
  dangerForeground: '#FCA5A5',
  dangerTint: '#4A1F27',
  scrim: 'rgba(2, 6, 23, 0.72)',
  shadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
  raisedShadow: '0 -2px 20px rgba(0, 0, 0, 0.4)',
};

export interface ColorPair {
  fill: string;
  foreground: string;
}

const WHITE = LIGHT_PALETTE.onAccent;
const NEAR_BLACK = LIGHT_PALETTE.foreground;
export const ACCENT_PAIR = { fill: LIGHT_PALETTE.accent, foreground: WHITE };
const REST_PAIR = { fill: '#5EEAD4', foreground: NEAR_BLACK };
const LONG_REST_PAIR = { fill: '#C4B5FD', foreground: NEAR_BLACK };

export const PHASE_COLORS: Record<PhaseKind | 'finished', ColorPair> = {
  countdown: ACCENT_PAIR,
  ready: { fill: '#475569', foreground: WHITE },
  warmup: { fill: '#FCD34D', foreground: NEAR_BLACK },
  work: { fill: '#C2410C', foreground: WHITE },
  rest: REST_PAIR,
  setBreak: LONG_REST_PAIR,
  cooldown: { fill: '#0369A1', foreground: WHITE },
  focus: ACCENT_PAIR,
  shortBreak: REST_PAIR,
  longBreak: LONG_REST_PAIR,
  finished: { fill: '#14532D', foreground: WHITE },
};

/** `phase` is null at the finish. */
export function getPhaseColors(phase: Phase | null): ColorPair {
  return PHASE_COLORS[phase?.kind ?? 'finished'];
}

/** Stands out on every phase colour. */
export const BADGE_COLORS: ColorPair = { fill: NEAR_BLACK, foreground: WHITE };

/** Scanners need dark modules on a light ground in either scheme. */
export const QR_COLORS: ColorPair = { fill: WHITE, foreground: NEAR_BLACK };

export const PAGE_MARGIN = 20;
export const MIN_TOUCH_SIZE = 44;
export const CENTERED_COLUMN = {
  width: '100%',
  maxWidth: 680,
  alignSelf: 'center',
  paddingHorizontal: PAGE_MARGIN,
} as const;
export const RADII = {
  input: 12,
  card: 16,
  dialog: 18,
  panel: 24,
  header: 32,
  pill: 999,
};

/** Browsers fall back to a serif face for glyphs outside the subset unless told otherwise. */
function getFontFamily(fontName: string): string {
  return Platform.OS === 'web'
    ? `${fontName}, system-ui, sans-serif`
    : fontName;
}

export const FONTS = {
  regular: getFontFamily(FONT_NAMES.regular),
  semiBold: getFontFamily(FONT_NAMES.semiBold),
  extraBold: getFontFamily(FONT_NAMES.extraBold),
};
