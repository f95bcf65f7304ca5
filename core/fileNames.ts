import type { Phase } from './jobs';

/** At four bytes each, this many stay inside the 255 bytes that file systems allow a name. */
const MAX_NAME_CHARACTERS = 48;
const UNSAFE = /[\u0000-\u001f\u007f-\u009f\u200e\u200f\u202a-\u202e\u2066-\u2069/\\:*?"<>|#%[\]{}^`]/g;

/** A client's name as part of a file name: its letters as typed, and nothing that a path or a URL reads as syntax. */
export function safeFileName(text: string): string {
  const cleaned = text
    .normalize('NFC')
    .replace(UNSAFE, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const characters = [...cleaned].filter((character) => !/^[\ud800-\udfff]$/.test(character));
  return (
    characters
      .slice(0, MAX_NAME_CHARACTERS)
      .join('')
      .replace(/[. ]+$/, '') || 'Job'
  );
}

/** `before-01.jpg`, for the first photo of the Before strip. */
export const photoFileName = (phase: Phase, index: number): string =>
  `${phase}-${String(index + 1).padStart(2, '0')}.jpg`;
