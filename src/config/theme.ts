import { Platform } from 'react-native';

import { palette } from '@/core/palette';

export const colors = {
  ...palette,
  white: '#FFFFFF',
  black: '#000000',
  cameraBar: '#1A1A1A',
  cameraPill: 'rgba(0, 0, 0, 0.62)',
  cameraControl: 'rgba(255, 255, 255, 0.16)',
  /** Behind a thumbnail, on a light page or a dark one. */
  thumbnail: 'rgba(128, 128, 128, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.5)',
} as const;

/** Text on a tinted background, for badges and banners. */
export const tones = {
  neutral: { text: colors.secondary, background: colors.neutralTint },
  info: { text: colors.deep, background: colors.tint },
  success: { text: colors.successText, background: colors.successTint },
  warning: { text: colors.warningText, background: colors.warningTint },
  danger: { text: colors.dangerText, background: colors.dangerTint },
} as const;
export type Tone = keyof typeof tones;

export const fonts = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  stamp: 'InterStamp',
} as const;

export const typeScale = {
  display: { fontFamily: fonts.bold, fontSize: 24 },
  header: { fontFamily: fonts.bold, fontSize: 20 },
  title: { fontFamily: fonts.semibold, fontSize: 18 },
  strong: { fontFamily: fonts.semibold, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 16 },
  label: { fontFamily: fonts.semibold, fontSize: 14 },
  hint: { fontFamily: fonts.regular, fontSize: 14, color: colors.secondary },
  badge: { fontFamily: fonts.semibold, fontSize: 12 },
  fine: { fontFamily: fonts.regular, fontSize: 12, color: colors.secondary },
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { thumbnail: 4, control: 8, search: 10, card: 12, pill: 22, sheet: 24 } as const;
export const cardShadow = '0 2px 4px rgba(0, 0, 0, 0.1)';
export const upgradeGradient = [colors.deep, colors.sky, colors.white] as const;

/** The smallest side of anything that is tapped. */
export const TARGET = 44;
/** Keeps lines readable on tablets and in a desktop browser. */
export const COLUMN = { width: '100%', maxWidth: 680, alignSelf: 'center' } as const;
/** Keeps a layout from being mirrored on a right-to-left phone. The browser build is never mirrored. */
export const LEFT_TO_RIGHT = Platform.OS === 'web' ? {} : ({ direction: 'ltr' } as const);
