import type {ColorName} from '../constants/theme';

/** Background and foreground pairs, each with a contrast of at least 4.5. */
export const TONES = {
  primary: {background: 'brand', foreground: 'onBrand'},
  soft: {background: 'tint', foreground: 'brandText'},
  neutral: {background: 'sunken', foreground: 'ink'},
  muted: {background: 'sunken', foreground: 'muted'},
  surface: {background: 'surface', foreground: 'ink'},
  outline: {background: 'transparent', foreground: 'ink'},
  link: {background: 'transparent', foreground: 'brandText'},
  plain: {background: 'transparent', foreground: 'muted'},
  success: {background: 'successTint', foreground: 'success'},
  danger: {background: 'dangerTint', foreground: 'danger'},
  gold: {background: 'gold', foreground: 'onBrand'},
  panel: {background: 'panel', foreground: 'white'},
  white: {background: 'white', foreground: 'onBrand'},
  glass: {background: 'glass', foreground: 'white'},
} satisfies Record<string, {background: ColorName; foreground: ColorName}>;

export type Tone = keyof typeof TONES;
