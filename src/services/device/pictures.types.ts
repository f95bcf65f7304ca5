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

/** Decodes a JPEG or HEIC of `size` with fewer pixels where that pays, but with no fewer than `edge` along its longer side. */
export type OpenReduced = (uri: string, size: Size, edge: number) => Promise<Picture>;
