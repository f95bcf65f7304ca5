import { LOGO_BUDGET } from '@/core/photoCopies';
import { encodeWithin, isCameraFormat } from '../photos/bitmaps';
import { pickFiles, withPickedFile } from '../photos/picker';
import { logoPath } from '../store/paths';
import type { Store } from '../store/store';
import { saveBusinessProfile } from './profile';

/** Lets the user pick a logo, and stores it small and with its transparency. The purge removes the last one. */
export async function chooseLogo(store: Store): Promise<void> {
  const [file] = await pickFiles(1);
  if (!file) return;
  try {
    await withPickedFile(store.files, file, LOGO_BUDGET.edge, async ({ format }, logo) => {
      const png = !isCameraFormat(format);
      const bytes = await encodeWithin(logo, png ? 'png' : 'jpeg', LOGO_BUDGET.bytes);
      const logoUri = logoPath(`${store.newId()}.${png ? 'png' : 'jpg'}`);
      await store.files.write(logoUri, bytes);
      await saveBusinessProfile(store, { logoUri });
    });
  } finally {
    store.files.discardTemporary(file.uri);
  }
}
