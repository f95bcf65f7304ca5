import { inPhase, PHASE_NAMES, PHASES, type Phase } from '@/core/jobs';
import { markup, cleanText, type Markup } from '@/core/markup';
import { isBlankProfile, type ProfileSnapshot, type ShownPhoto } from '@/core/records';
import { stampLines } from '@/core/stamp/text';
import { photoKey, reportKey } from '@/core/wire/media';
import type { Page } from '../pages/page';
import { paymentCard, type PaymentState } from './paymentCard';
import type { PortalData } from './portalData';

const typed = (text: string, style = '') =>
  cleanText(text) !== '' && markup`<p class="typed ${style}" dir="auto">${cleanText(text)}</p>`;

function businessHeader(profile: ProfileSnapshot, files: string): Markup | null {
  // The payment card shows the instructions.
  if (isBlankProfile({ ...profile, paymentInstructions: '' })) return null;
  const { name, phone, email, website, licenceNo, logoName } = profile;
  const contacts = [phone, email, website, licenceNo.trim() && `Licence ${licenceNo}`]
    .map(cleanText)
    .filter(Boolean);
  return markup`<header class="card business">
${logoName !== null && markup`<img src="${files}/${logoName}" alt="Logo">`}
<div>${name.trim() !== '' && markup`<h2 dir="auto">${name}</h2>`}${contacts.map((line) => typed(line, 'hint'))}</div>
</header>`;
}

function gallery(phase: Phase, photos: ShownPhoto[], files: string): Markup | null {
  const figures = inPhase(photos, phase).map(
    (photo, index) => markup`<figure>
<a href="${files}/${photoKey(photo.id, 'stamped')}"><img src="${files}/${photoKey(photo.id, 'thumb')}" loading="lazy" alt="${PHASE_NAMES[phase]} photo ${index + 1}"></a>
<figcaption>${typed(photo.caption)}${typed(stampLines(photo).join('\n'), 'stamp')}</figcaption>
</figure>`,
  );
  if (figures.length === 0) return null;
  return markup`<section class="card"><h2>${PHASE_NAMES[phase]}</h2><div class="gallery">${figures}</div></section>`;
}

/** The published report as a page. It leaves out the client's own phone and email. */
export function portalPage(portal: PortalData, portalUrl: string, payment: PaymentState): Page {
  const { job, profile, photos } = portal.snapshot;
  const files = `${portalUrl}/files`;
  const card = paymentCard(portal, portalUrl, payment);
  // A client who comes back from checkout sees the receipt without scrolling.
  const isPaid = payment.receipt !== null;
  return {
    title: profile.name.trim() === '' ? 'Job report' : `Job report from ${profile.name}`,
    wide: true,
    body: markup`${businessHeader(profile, files)}
<div class="columns">
${isPaid && card}
<section class="card">
<div><p class="hint">Job report for</p><h1 dir="auto">${job.clientName}</h1>${typed(job.address, 'hint')}</div>
${job.notes.trim() !== '' && markup`<h2>Notes</h2>${typed(job.notes)}`}
<a class="button secondary" href="${files}/${reportKey(portal.link.reportId)}">Download PDF</a>
</section>
${!isPaid && card}
</div>
${PHASES.map((phase) => gallery(phase, photos, files))}`,
  };
}
