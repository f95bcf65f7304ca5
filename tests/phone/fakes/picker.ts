import { container, uriOf } from './container';
import { isIos, phone } from './phone';
import { presentSheet } from './presenting';

export const UIImagePickerPreferredAssetRepresentationMode = { Current: 'current' };

export const library = phone.state(() => ({
  /** What the user picks, as `{ name, bytes, place }`. An error rejects the batch, and a promise keeps the picker open. */
  selection: [],
  /** A selection that Android kept after it ended the app. */
  pending: null,
}));

/** Both platforms add hemisphere letters, but only Android's numbers are signed. */
function flatGps({ lat, lng }) {
  const value = isIos ? Math.abs : Number;
  return {
    GPSLatitude: value(lat),
    GPSLatitudeRef: lat < 0 ? 'S' : 'N',
    GPSLongitude: value(lng),
    GPSLongitudeRef: lng < 0 ? 'W' : 'E',
  };
}

function resultOf(selection) {
  if (selection.length === 0) return { canceled: true, assets: null };
  const assets = selection.map(({ name, bytes, place = { lat: 0, lng: 0 } }) => ({
    // The extension says nothing about the content.
    uri: uriOf(container.temporary('ImagePicker', 'jpeg', bytes)),
    fileName: name,
    width: 0,
    height: 0,
    exif: flatGps(place),
  }));
  return { canceled: false, assets };
}

export async function launchImageLibraryAsync({ quality, selectionLimit }) {
  if (quality !== 1) throw new Error('A lower quality strips the metadata.');
  presentSheet();
  const selection = await library.selection;
  if (selection instanceof Error) throw selection;
  return resultOf(selection.slice(0, selectionLimit || undefined));
}

/** Gives the selection once, and copies its files only now. */
export async function getPendingResultAsync() {
  const { pending } = library;
  library.pending = null;
  return pending && !isIos ? resultOf(pending) : null;
}
