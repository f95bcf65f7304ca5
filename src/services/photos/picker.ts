import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { readMetadata, type PhotoMetadata } from '@/core/exif/read';
import { megapixels } from '@/core/geometry';
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_MEGAPIXELS } from '@/src/config/limits';
import { createQueue } from '@/src/utils/async';
import { logAndDescribe, UserError } from '@/src/utils/errors';
import type { FileStore } from '../device/files.types';
import type { Picture } from '../device/pictures.types';
import { isCameraFormat, openWithin, withPicture } from './bitmaps';

export type PickedFile = Pick<ImagePickerAsset, 'uri' | 'fileName' | 'width' | 'height'>;

/** Keeps one picked file in memory at a time. */
const runInReadQueue = createQueue();

export const pickerError = (cause: string): UserError =>
  new UserError(
    `The photo library could not hand over one of those files, so none was added. Choose again without it. (${cause})`,
  );

/** Opens the system's picker, which needs no permission. `limit` is at least 1: the picker reads 0 as no limit. */
export async function pickFiles(limit: number): Promise<PickedFile[]> {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
      // Only with these three is the file handed over as it is, metadata included.
      quality: 1,
      exif: true,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return assets ?? [];
  } catch (error) {
    throw pickerError(logAndDescribe('Picking photos', error));
  }
}

/** Checks a picked file against the limits, cheapest check first, then decodes it for `work` at up to `edge`. */
export async function withPickedFile<T>(
  files: FileStore,
  { uri, width, height }: PickedFile,
  edge: number,
  work: (metadata: PhotoMetadata, picture: Picture) => Promise<T>,
): Promise<T> {
  const size = await files.sizeOfTemporary(uri);
  if (size === 0) throw new UserError('The file is empty.');
  if (size > MAX_IMPORT_MEGABYTES * 1e6)
    throw new UserError(`The file is over the limit of ${MAX_IMPORT_MEGABYTES} MB.`);
  const read = await runInReadQueue(async () => readMetadata(await files.readTemporary(uri)));
  if (!read) throw new UserError('The file is not a JPEG, HEIC, PNG or WebP image.');
  // The reader misses the size of a few kinds of JPEG.
  const metadata = { ...read, size: read.size ?? { width, height } };
  const limit = MAX_IMPORT_MEGAPIXELS[isCameraFormat(metadata.format) ? 'cameraFormat' : 'other'];
  if (megapixels(metadata.size) > limit)
    throw new UserError(`The image is over the limit of ${limit} megapixels.`);

  const undecodable = (cause: unknown): never => {
    throw new UserError(
      metadata.format === 'heic' && Platform.OS === 'web'
        ? 'This browser cannot decode HEIC. Import it in the phone app, or save it as a JPEG.'
        : 'The image is damaged, or this device cannot decode it.',
      { cause },
    );
  };
  return withPicture(openWithin(uri, metadata, edge).catch(undecodable), (picture) =>
    work(metadata, picture),
  );
}
