import type { View } from 'react-native';

import type { Size } from '../../../core/geometry';

/** The shape of the live view. iOS crops each shot to it, so it is the sensor's own 3:4. */
export const frameOf = async (_viewfinder: View): Promise<Size> => ({ width: 1920, height: 2560 });
