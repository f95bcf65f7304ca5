import type { Rect, Size } from '@/core/geometry';
import type { Bytes } from './files.types';

export type PictureFormat = 'jpeg' | 'png';

/** A decoded, upright bitmap. It holds its memory until it is released. */
export interface Picture extends Size {
  /** A new picture of `area`, or of the whole, at exactly `size`. */
  scaled(size: Size, area?: Rect): Promise<Picture>;
  encode(format: PictureFormat, quality: number): Promise<Bytes>;
  release(): void;
}

export type OpenPicture = (uri: string) => Promise<Picture>;
