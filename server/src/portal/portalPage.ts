import { markup, cleanText, type Markup } from '@/core/markup';
import { isBlankProfile, type ProfileSnapshot } from '@/core/records';
import { reportKey } from '@/core/wire/media';
import type { UploadOf } from '../media/uploads';
import type { Page } from '../pages/page';
import { galleries } from './gallery';
import { paymentCard, type PaymentState } from './paymentCard';
import type { PortalData } from './portalData';
import { typed } from './typedText';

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

/** The published report as a page. It leaves out the client's own phone and email. */
export function portalPage(
  portal: PortalData,
  portalUrl: string,
  payment: PaymentState,
  uploadOf: UploadOf,
): Page {
  const { job, profile } = portal.snapshot;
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
${galleries(portal.snapshot, files, uploadOf)}`,
  };
}
