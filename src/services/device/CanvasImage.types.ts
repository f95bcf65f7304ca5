export interface CanvasImageProps {
  uri: string;
  frame: { left: number; top: number; width: number; height: number };
  onLoad(): void;
  onError(): void;
}
