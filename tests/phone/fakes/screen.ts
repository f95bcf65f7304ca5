import { Dimensions } from 'react-native';

import { isIos, phone } from './phone';

/** Neither density divides a photo's sides evenly. */
export const SCREEN = { width: 390, height: 844, scale: isIos ? 3 : 2.625, fontScale: 1.3 };

phone.onReset(() => Dimensions.set({ window: SCREEN, screen: SCREEN }));
