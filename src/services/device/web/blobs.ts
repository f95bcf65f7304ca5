/** The content at a browser's object or data URL. */
export const blobOf = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();
