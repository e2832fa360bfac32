import type {Tier} from '../../domain/rewards/types';

export const LIGHT_COLORS = {
  ground: '#FFFFFF',
  surface: '#FFFFFF',
  sunken: '#FAF6F2',
  line: '#EFE8DE',
  outline: '#94877C',
  ink: '#1F1510',
  muted: '#6B5E55',
  brand: '#FF8A3C',
  onBrand: '#1F1510',
  brandText: '#B04600',
  tint: '#FFF0E0',
  header: '#FF8A3C',
  headerRing: 'rgba(255, 231, 194, 0.13)',
  success: '#14713F',
  successTint: '#E3F6EA',
  danger: '#BE2F2F',
  dangerTint: '#FDECEA',
  gold: '#FFCB57',
  goldTint: '#FFF4DA',
  /** A dark panel in both themes, such as the offline banner. */
  panel: '#1F1510',
  panelAccent: '#FFA365',
  white: '#FFFFFF',
  cream: '#FFF4DA',
  glass: 'rgba(255, 255, 255, 0.18)',
  backdrop: 'rgba(10, 7, 5, 0.62)',
  transparent: 'transparent',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  ground: '#120E0C',
  surface: '#1E1815',
  sunken: '#2A221D',
  line: '#382E28',
  outline: '#85776C',
  ink: '#FBF3EA',
  muted: '#B8AA9E',
  brandText: '#FFA365',
  tint: '#38200F',
  header: '#2E190C',
  headerRing: 'rgba(255, 138, 60, 0.06)',
  success: '#62D796',
  successTint: '#12301F',
  danger: '#FF9187',
  dangerTint: '#3D1815',
  goldTint: '#33270F',
  panel: '#2A221D',
};

export const QR_COLORS = {module: '#000000', background: '#FFFFFF'} as const;

export const AVATAR_COLORS = [
  '#FF8A3C',
  '#8190FF',
  '#23B5A0',
  '#FFCB57',
  '#FFA8B8',
  '#A8C545',
] as const;

interface TierColors {
  gradient: readonly [string, string];
  /** Outermost first. */
  rings: readonly string[];
  icon: string;
  text: ColorName;
  bar: string;
  track: string;
  chart: string;
}

export const TIER_COLORS: Record<Tier, TierColors> = {
  standard: {
    gradient: ['#4A1A0C', '#8F350C'],
    rings: ['#B04600', '#E4651C', '#FF8A3C', '#FFE7C2'],
    icon: '#1F1510',
    text: 'white',
    bar: '#FFB673',
    track: 'rgba(0, 0, 0, 0.3)',
    chart: '#FF8A3C',
  },
  vip: {
    gradient: ['#FFE39A', '#F7B53A'],
    rings: ['#F5A623', '#FFD673', '#FFF4DA', '#1F1510'],
    icon: '#FFCB57',
    text: 'onBrand',
    bar: '#1F1510',
    track: 'rgba(31, 21, 16, 0.16)',
    chart: '#FFCB57',
  },
  vip_plus: {
    gradient: ['#1A0F2B', '#3A1763'],
    rings: ['#56209A', '#A437A6', '#FF8A6B', '#FFCB57'],
    icon: '#1F1510',
    text: 'white',
    bar: '#FFCB57',
    track: 'rgba(0, 0, 0, 0.3)',
    chart: '#8A45D1',
  },
};

// One family per weight: Android ignores `fontWeight` for a bundled font.
export const FONTS = {
  display: 'BricolageGrotesque-ExtraBold',
  heading: 'BricolageGrotesque-Bold',
  bold: 'Figtree-Bold',
  body: 'Figtree-Medium',
} as const;

export const TYPOGRAPHY = {
  figure: {
    fontFamily: FONTS.display,
    fontSize: 56,
    lineHeight: 58,
    letterSpacing: -1,
  },
  display: {
    fontFamily: FONTS.display,
    fontSize: 32,
    lineHeight: 36,
    letterSpacing: -0.5,
  },
  title: {
    fontFamily: FONTS.display,
    fontSize: 24,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  heading: {fontFamily: FONTS.heading, fontSize: 18, lineHeight: 24},
  keypad: {fontFamily: FONTS.heading, fontSize: 28, lineHeight: 34},
  code: {
    fontFamily: FONTS.bold,
    fontSize: 40,
    lineHeight: 46,
    letterSpacing: 4,
  },
  button: {fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22},
  strong: {fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22},
  label: {fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20},
  chip: {fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16},
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  body: {fontFamily: FONTS.body, fontSize: 16, lineHeight: 22},
  small: {fontFamily: FONTS.body, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: FONTS.body, fontSize: 12, lineHeight: 16},
} as const;

export const RADII = {
  chip: 8,
  thumbnail: 12,
  field: 14,
  button: 16,
  card: 18,
  poster: 24,
  sheet: 32,
  round: 999,
} as const;

export const GUTTER = 20;
export const TILE_GAP = 10;
export const MIN_TARGET_SIZE = 44;
export const STAFF_TARGET_SIZE = 56;
export const MAX_WIDTHS = {sheet: 420, form: 600, content: 1000} as const;

export const SHADOWS = {
  card: '0 1px 3px rgba(31, 21, 16, 0.07)',
  floating: '0 6px 20px rgba(10, 7, 5, 0.22)',
} as const;
