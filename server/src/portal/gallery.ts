import { inPhase, PHASE_NAMES, PHASES } from '@/core/jobs';
import { markup, type Markup } from '@/core/markup';
import type { ReportSnapshot, ShownPhoto } from '@/core/records';
import { placeNote, timeBeside } from '@/core/stamp/details';
import { stampLines } from '@/core/stamp/text';
import { photoKey } from '@/core/wire/media';
import { receivedAt, type Upload } from '@/core/wire/upload';
import type { UploadOf } from '../media/uploads';
import { typed } from './typedText';

const HOW_TO_CHECK = markup`<footer class="card"><strong>Checking a photo</strong>
<p class="hint">Open a photo, save it and take its SHA-256: <code>shasum -a 256 FILE</code> on macOS or Linux, <code>certutil -hashfile FILE SHA256</code> on Windows. If that equals its fingerprint, you have the very file that reached this server at the time given. The time and place in a stamp are what the tradesperson’s phone reported.</p>
</footer>`;

function fingerprintText(photo: ShownPhoto, upload: Upload | undefined): Markup | false {
  // A report from release 1.0.0 names none, so it is that of the file as it arrived.
  const fingerprint = photo.fingerprint ?? upload?.sha256 ?? null;
  const received = receivedAt(fingerprint, upload);
  const lines = [
    fingerprint && `SHA-256 ${fingerprint}`,
    received && `Received by the server\n${timeBeside(photo, received)}`,
  ];
  return typed(lines.filter(Boolean).join('\n'), 'stamp check');
}

/** Each phase's photos, with what a client can check them against. */
export function galleries({ photos, units }: ReportSnapshot, files: string, uploadOf: UploadOf): Markup {
  const sections = PHASES.map((phase) => {
    const figures = inPhase(photos, phase).map(
      (photo, index) => markup`<figure>
<a href="${files}/${photoKey(photo.id, 'stamped')}"><img src="${files}/${photoKey(photo.id, 'thumb')}" loading="lazy" alt="${PHASE_NAMES[phase]} photo ${index + 1}"></a>
<figcaption>${typed(photo.caption)}${typed(stampLines(photo).join('\n'), 'stamp')}${typed(placeNote(photo, units), 'stamp')}${fingerprintText(photo, uploadOf(photo.id))}</figcaption>
</figure>`,
    );
    return (
      figures.length > 0 &&
      markup`<section class="card"><h2>${PHASE_NAMES[phase]}</h2><div class="gallery">${figures}</div></section>`
    );
  });
  return markup`${sections}${HOW_TO_CHECK}`;
}
