import type { CanvasImageProps } from './CanvasImage.types';

/** A capture ignores this, and it spares the browser decoding the photo once more for the screen. */
const UNPAINTED = { clipPath: 'inset(50%)' };

/** React Native's Image is a CSS background here, which a capture blurs on a high-density screen. */
export function CanvasImage({ uri, frame, onLoad, onError }: CanvasImageProps) {
  const style = { position: 'absolute', ...frame, ...UNPAINTED } as const;
  return <img alt="" src={uri} style={style} onLoad={onLoad} onError={onError} />;
}
