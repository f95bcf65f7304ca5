import { foldForSearch } from './search';

/** Each caption once, as it was first written. Case, accents and stray spaces make no new one. */
export function distinctCaptions(captions: readonly string[]): string[] {
  const byFolded = new Map<string, string>();
  for (const caption of captions) {
    const folded = foldForSearch(caption);
    if (folded !== '' && !byFolded.has(folded)) byFolded.set(folded, caption.trim());
  }
  return [...byFolded.values()];
}
