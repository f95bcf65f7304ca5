import { unparse } from 'papaparse';

import { PHASE_NAMES } from '@/core/jobs';
import { stampDetails } from '@/core/stamp/details';
import { stampLines } from '@/core/stamp/text';
import type { Units } from '@/core/stamp/units';
import type { Photo } from '@/src/types/rows';
import type { ArchiveEntry } from '../sharing/shareFiles';

/** A stamped copy under its name in the ZIP. */
interface Listed {
  name: string;
  photo: Photo;
}

/** Excel reads a file as UTF-8 only if it begins with this. */
const BYTE_ORDER_MARK = '\ufeff';
/** The library's own pattern passes over text of several lines. */
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;

function csvRow({ name, photo }: Listed, units: Units) {
  const details = Object.fromEntries(stampDetails(photo, units));
  return {
    File: name,
    Phase: PHASE_NAMES[photo.phase],
    Caption: photo.caption,
    Time: stampLines(photo)[0],
    'Phone’s clock': details['Phone’s clock'],
    Latitude: photo.lat,
    Longitude: photo.lng,
    Accuracy: details.Accuracy,
    'Why no GPS': details['Why no GPS'],
    'Job line': photo.jobLine,
    Source: details.Source,
    'SHA-256': photo.fingerprint,
  };
}

/** The sums are those taken when each copy was made, so a file that has changed since fails the check. */
export function photoLists(listed: Listed[], units: Units): ArchiveEntry[] {
  const rows = listed.map((each) => csvRow(each, units));
  return [
    { name: 'SHA256SUMS', text: listed.map(({ name, photo }) => `${photo.fingerprint}  ${name}\n`).join('') },
    { name: 'photos.csv', text: `${BYTE_ORDER_MARK}${unparse(rows, { escapeFormulae: FORMULA })}\r\n` },
  ];
}
