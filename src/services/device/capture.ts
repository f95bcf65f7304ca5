import { Platform, type View } from 'react-native';
import { captureRef, type CaptureOptions } from 'react-native-view-shot';

import type { Size } from '@/core/geometry';
import { FULL_SIZE_QUALITY } from '@/core/photoCopies';

/** Props for the rest of the app. A browser's capture would otherwise copy the whole page, live video included. */
export const LEFT_OUT_OF_CAPTURES = Platform.select<object>({
  web: { dataSet: { html2canvasIgnore: true } },
  default: {},
});

/** A temporary JPEG of a view that was laid out to be `pixels` large. */
export async function captureView(view: View, { width, height }: Size): Promise<string> {
  const options = Platform.select<CaptureOptions>({
    // iOS would read a size as points, and its default method leaves large views blank.
    ios: { useRenderInContext: true },
    android: { width, height },
    default: { result: 'data-uri' },
  });
  const uri = await captureRef(view, { format: 'jpg', quality: FULL_SIZE_QUALITY, ...options });
  // A browser would parse a data URL again at each use.
  if (Platform.OS === 'web') return URL.createObjectURL(await (await fetch(uri)).blob());
  return uri.startsWith('/') ? `file://${encodeURI(uri)}` : uri;
}
