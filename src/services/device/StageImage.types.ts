export interface StageImageProps {
  uri: string;
  frame: { left: number; top: number; width: number; height: number };
  onLoad(): void;
  onError(): void;
}
