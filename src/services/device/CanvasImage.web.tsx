import type { CanvasImageProps } from './CanvasImage.types';

/** React Native's Image is a CSS background here, which a capture blurs on a high-density screen. */
export function CanvasImage({ uri, frame, onLoad, onError }: CanvasImageProps) {
  return (
    <img alt="" src={uri} style={{ position: 'absolute', ...frame }} onLoad={onLoad} onError={onError} />
  );
}
