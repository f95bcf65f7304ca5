import { fonts } from './theme';

export const fontFiles: Record<(typeof fonts)[keyof typeof fonts], number> = {
  [fonts.regular]: require('@/assets/fonts/Inter-Regular.ttf'),
  [fonts.semibold]: require('@/assets/fonts/Inter-SemiBold.ttf'),
  [fonts.bold]: require('@/assets/fonts/Inter-Bold.ttf'),
  [fonts.stamp]: require('@/assets/fonts/InterStamp.ttf'),
};
