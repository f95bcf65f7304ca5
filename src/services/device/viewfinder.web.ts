import { nextFrame } from '../../utils/async';
import type { FrameOf } from './viewfinder.types';

/** A browser calls its camera ready before it can shoot, and always reports 640 × 480. */
export const frameOf: FrameOf = async (viewfinder) => {
  const video = (viewfinder as unknown as HTMLElement).querySelector('video');
  while (video?.isConnected) {
    if (video.readyState === video.HAVE_ENOUGH_DATA)
      return { width: video.videoWidth, height: video.videoHeight };
    await nextFrame();
  }
  throw new Error('The camera closed before it was ready.');
};
