import type { View } from 'react-native';

import type { Size } from '../../../core/geometry';
import { nextFrame } from '../../utils/async';

/** The shape of the live view. A browser calls its camera ready before it can shoot, so this waits until it can. */
export async function frameOf(viewfinder: View): Promise<Size> {
  const video = (viewfinder as unknown as HTMLElement).querySelector('video');
  while (video?.isConnected) {
    if (video.readyState === video.HAVE_ENOUGH_DATA)
      return { width: video.videoWidth, height: video.videoHeight };
    await nextFrame();
  }
  throw new Error('The camera closed before it was ready.');
}
