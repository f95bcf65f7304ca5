import { Image } from 'react-native';

import type { CanvasImageProps } from './CanvasImage.types';

/** By default Android halves a JPEG over 2,048 px, and fades it in. */
export function CanvasImage({ uri, frame, onLoad, onError }: CanvasImageProps) {
  return (
    <Image
      source={{ uri }}
      style={{ position: 'absolute', ...frame }}
      resizeMode="stretch"
      resizeMethod="none"
      fadeDuration={0}
      onLoad={onLoad}
      onError={onError}
    />
  );
}
