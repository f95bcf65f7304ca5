import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { Printer } from './print.types';

export const printer: Printer = {
  // Only iOS reads `margins`, and only Android can be relied on to read `@page`.
  setsMargins: Platform.OS === 'ios',
  prepare: async () => undefined,
  async print(html, { width, height, margin }) {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    // Without `textZoom`, Android prints at the phone's own font size.
    const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
    return uri;
  },
};
