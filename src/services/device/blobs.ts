/** The content at a browser's object URL, not yet read, or in a data URI, which `fetch` is slow to parse. */
export async function blobOf(uri: string): Promise<Blob> {
  const start = /^data:[^,]*;base64,/.exec(uri)?.[0].length;
  // Older browsers lack `fromBase64`.
  if (start !== undefined && 'fromBase64' in Uint8Array)
    return new Blob([Uint8Array.fromBase64(uri.slice(start))]);
  return (await fetch(uri)).blob();
}
