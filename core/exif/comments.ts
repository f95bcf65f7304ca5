import { markup, type Markup } from '../markup';
import { rawNumbers, rawText, type RawTags } from './rawTags';
import { bytesOf, type Field } from './tiff';

// What a person wrote into a photo's file: its comment, description, title, author and copyright.

export interface Comments {
  description: string;
  fromWindows: Field[];
  userComment: Field | null;
  /** An XMP packet, if the source's holds any such text. */
  xmp: string | null;
}

const USER_COMMENT = 0x9286;
/** Where Windows keeps what is typed into a file's properties, as UTF-16. */
const WINDOWS_TAGS = ['XPTitle', 'XPComment', 'XPSubject'];
/** With the camera's tags, these stay inside the 64 kB that a segment holds. */
const MAX_TEXT_LENGTH = 2000;
const MAX_BYTES = 4008;
/** A user comment begins with the name of its encoding. */
const ENCODING_BYTES = 8;

export const asciiComment = (text: string): Field => ({
  tag: USER_COMMENT,
  type: 'opaque',
  numbers: bytesOf(`ASCII\0\0\0${text}`),
});

/** The bytes are kept, whatever their encoding. Only UTF-16 follows the file's byte order, and ours is big-endian. */
function userComment(value: unknown, isLittleEndian: boolean): Field | null {
  // Android writes it as plain text.
  const plain = [value].flat().filter((part) => typeof part === 'string' && part !== 'ASCII');
  if (plain.length > 0) return asciiComment(plain.join(' ').slice(0, MAX_TEXT_LENGTH));

  const bytes = rawNumbers(value).slice(0, MAX_BYTES);
  const [encoding, text] = [bytes.slice(0, ENCODING_BYTES), bytes.slice(ENCODING_BYTES)];
  // Cameras fill an unused comment with NULs or spaces.
  if (text.every((byte) => byte === 0 || byte === 0x20)) return null;
  const swapped = isLittleEndian && String.fromCharCode(...encoding) === 'UNICODE\0';
  const numbers = [...encoding, ...text.map((byte, at) => (swapped ? (text[at ^ 1] ?? 0) : byte))];
  return { tag: USER_COMMENT, type: 'opaque', numbers };
}

function xmpPacket(textOf: (name: string) => string): string | null {
  const property = (name: string): Markup | [] => {
    const text = textOf(name);
    if (text === '') return [];
    return name === 'creator'
      ? markup`<dc:creator><rdf:Seq><rdf:li>${text}</rdf:li></rdf:Seq></dc:creator>`
      : markup`<dc:${name}><rdf:Alt><rdf:li xml:lang="x-default">${text}</rdf:li></rdf:Alt></dc:${name}>`;
  };
  const properties = ['title', 'description', 'creator', 'rights'].flatMap(property);
  if (properties.length === 0) return null;
  return markup`<?xpacket begin="\ufeff" id="W5M0MpCehiHzreSzNTczkc9d"?>
<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
<rdf:Description rdf:about="" xmlns:dc="http://purl.org/dc/elements/1.1/">${properties}</rdf:Description>
</rdf:RDF></x:xmpmeta>
<?xpacket end="w"?>`.source;
}

export function readComments(exif: RawTags, xmp: RawTags, isLittleEndian: boolean): Comments {
  const xmpText = (name: string) => rawText(xmp[name]?.description).slice(0, MAX_TEXT_LENGTH);
  const description =
    rawText(exif.ImageDescription?.value).slice(0, MAX_TEXT_LENGTH) || xmpText('description');
  const fromWindows = WINDOWS_TAGS.flatMap((name): Field | [] => {
    const { id: tag, value } = exif[name] ?? {};
    const numbers = rawNumbers(value).slice(0, MAX_BYTES);
    return tag !== undefined && numbers.length > 0 ? { tag, type: 'byte', numbers } : [];
  });
  return {
    description,
    fromWindows,
    userComment: userComment(exif.UserComment?.value, isLittleEndian),
    xmp: xmpPacket(xmpText),
  };
}
