import type { FontSource } from 'expo-font';

/** A bundled font in a form that can be loaded again with no network. On a phone that is the asset itself. */
export const offlineFontSource = async (asset: number): Promise<FontSource> => asset;
