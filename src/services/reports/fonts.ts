import { Asset } from 'expo-asset';

import { deviceFiles } from '../device/files';
import type { ReportFonts } from './template/styles';

let loaded: ReportFonts | undefined;

async function base64Of(fontFile: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(fontFile).downloadAsync();
  const bytes = await deviceFiles.readTemporary(localUri ?? uri);
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/** Kept in memory, so that a browser which has since gone offline still has them. */
export async function loadReportFonts(): Promise<ReportFonts> {
  if (loaded) return loaded;
  const [regular, semibold] = await Promise.all([
    base64Of(require('@/assets/fonts/InterReport-Regular.ttf')),
    base64Of(require('@/assets/fonts/InterReport-SemiBold.ttf')),
  ]);
  return (loaded = { regular, semibold });
}
