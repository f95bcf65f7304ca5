import { Asset } from 'expo-asset';
import type { FontSource } from 'expo-font';

/** A capture lays the band out in a frame of its own, which fetches the font again. */
export async function offlineFontSource(asset: number): Promise<FontSource> {
  const response = await fetch(Asset.fromModule(asset).uri);
  return { uri: URL.createObjectURL(await response.blob()) };
}
