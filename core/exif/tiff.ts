/** TIFF field types, with their codes. */
const FIELD_TYPES = {
  byte: 1,
  ascii: 2,
  short: 3,
  long: 4,
  rational: 5,
  opaque: 7,
  signedRational: 10,
} as const;
export type FieldType = keyof typeof FIELD_TYPES;

/** A rational takes two numbers, numerator first. Text is given as its bytes, closing NUL included. */
export interface Field {
  tag: number;
  type: FieldType;
  numbers: number[];
}

export interface Directories {
  image: Field[];
  exif: Field[];
  gps: Field[];
}

const HEADER_BYTES = 8;
const ENTRY_BYTES = 12;
const EXIF_POINTER = 0x8769;
const GPS_POINTER = 0x8825;
const BYTES_PER_NUMBER = {
  byte: 1,
  ascii: 1,
  opaque: 1,
  short: 2,
  long: 4,
  rational: 4,
  signedRational: 4,
} as const;

export const numbersPerValue = (type: FieldType): number =>
  type === 'rational' || type === 'signedRational' ? 2 : 1;

export const bytesOf = (text: string): number[] => [...new TextEncoder().encode(text)];

export const textField = (tag: number, text: string): Field => ({
  tag,
  type: 'ascii',
  numbers: [...bytesOf(text), 0],
});

/** Values over four bytes follow the entries, each starting on an even offset. */
function overflowBytes({ type, numbers }: Field): number {
  const length = numbers.length * BYTES_PER_NUMBER[type];
  return length <= 4 ? 0 : length + (length % 2);
}

const tableBytes = (fields: Field[]) => 2 + fields.length * ENTRY_BYTES + 4;

const directoryBytes = (fields: Field[]) =>
  fields.reduce((sum, field) => sum + overflowBytes(field), tableBytes(fields));

function writeNumbers(view: DataView, start: number, { type, numbers }: Field): void {
  const width = BYTES_PER_NUMBER[type];
  numbers.forEach((number, index) => {
    const at = start + index * width;
    if (width === 1) view.setUint8(at, number);
    else if (width === 2) view.setUint16(at, number);
    else view.setUint32(at, number);
  });
}

function writeDirectory(view: DataView, start: number, fields: Field[]): void {
  let overflow = start + tableBytes(fields);
  view.setUint16(start, fields.length);
  [...fields]
    .sort((a, b) => a.tag - b.tag)
    .forEach((field, index) => {
      const entry = start + 2 + index * ENTRY_BYTES;
      view.setUint16(entry, field.tag);
      view.setUint16(entry + 2, FIELD_TYPES[field.type]);
      view.setUint32(entry + 4, field.numbers.length / numbersPerValue(field.type));
      const extra = overflowBytes(field);
      if (extra > 0) view.setUint32(entry + 8, overflow);
      writeNumbers(view, extra > 0 ? overflow : entry + 8, field);
      overflow += extra;
    });
}

/** The big-endian TIFF block that an EXIF segment holds. An empty GPS directory is left out. */
export function encodeTiff({ image, exif, gps }: Directories): Uint8Array {
  const linked = [
    { tag: EXIF_POINTER, fields: exif },
    { tag: GPS_POINTER, fields: gps },
  ].filter(({ fields }) => fields.length > 0);
  let end = HEADER_BYTES + directoryBytes(image) + linked.length * ENTRY_BYTES;
  const placed = linked.map(({ tag, fields }) => {
    const start = end;
    end += directoryBytes(fields);
    return { tag, fields, start };
  });

  const view = new DataView(new ArrayBuffer(end));
  view.setUint32(0, 0x4d4d002a);
  view.setUint32(4, HEADER_BYTES);
  const pointers = placed.map(({ tag, start }): Field => ({ tag, type: 'long', numbers: [start] }));
  writeDirectory(view, HEADER_BYTES, [...image, ...pointers]);
  for (const { start, fields } of placed) writeDirectory(view, start, fields);
  return new Uint8Array(view.buffer);
}
