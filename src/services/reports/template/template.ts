import { format } from 'date-fns/format';

import { inPhase, PHASES } from '@/core/jobs';
import { markup, cleanText, type Markup } from '@/core/markup';
import { formatMoney } from '@/core/money/format';
import type { ReportSnapshot } from '@/core/records';
import type { Paper } from '@/src/services/device/print.types';
import { photoGrid } from './grid';
import { styleSheet, type ReportFonts } from './styles';

/** Data URIs, since neither phone lets a printed page load a file. Photos are keyed by id. */
export interface ReportImages {
  logo: string | null;
  photos: ReadonlyMap<string, string>;
}

export interface ReportSetup {
  fonts: ReportFonts;
  paper: Paper;
}

/** The details that were filled in, as one quiet line. */
function detailLine(...details: string[]): Markup | string {
  const line = details.map(cleanText).filter(Boolean).join(' · ');
  return line && markup`<p class="quiet">${line}</p>`;
}

function header({ job, profile }: ReportSnapshot, logo: string | null): Markup {
  const name = cleanText(profile.name);
  const licence = cleanText(profile.licenceNo);
  const business = [
    name && markup`<b>${name}</b>`,
    detailLine(profile.phone, profile.email),
    detailLine(profile.website, licence && `Licence ${licence}`),
  ].filter(Boolean);
  return markup`<header>
${logo && markup`<img class="logo" alt="" src="${logo}">`}
${business.length > 0 && markup`<div class="business">${business}</div>`}
<div class="title"><h1>Job report</h1><p class="quiet">${format(job.createdAt, 'd MMMM yyyy')}</p></div>
</header>`;
}

function summary({ job }: ReportSnapshot): Markup {
  const address = cleanText(job.address);
  const amount = job.amountDue !== null && formatMoney(job.amountDue, job.currency);
  return markup`<div class="summary">
<div><h3>Client</h3><b>${cleanText(job.clientName)}</b>${detailLine(job.clientPhone)}${detailLine(job.clientEmail)}</div>
${address && markup`<div><h3>Job address</h3><p class="typed">${address}</p></div>`}
${amount && markup`<div class="amount"><h3>Amount due</h3><b>${amount}</b></div>`}
</div>`;
}

/** The whole report as one static page. It reads nothing but its arguments. */
export function renderReport(
  snapshot: ReportSnapshot,
  images: ReportImages,
  { fonts, paper }: ReportSetup,
): string {
  const notes = cleanText(snapshot.job.notes);
  const payment = cleanText(snapshot.profile.paymentInstructions);
  const grids = PHASES.map((phase) =>
    photoGrid(phase, inPhase(snapshot.photos, phase), images.photos, snapshot.units),
  );
  return markup`<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="format-detection" content="telephone=no">
<title>Job report for ${cleanText(snapshot.job.clientName)}</title>
<style>${styleSheet(fonts, paper)}</style>
</head>
<body>
${header(snapshot, images.logo)}
${summary(snapshot)}
${notes && markup`<section><h2>Notes</h2><p class="typed" dir="auto">${notes}</p></section>`}
${grids}
${payment && markup`<section class="whole"><div class="payment"><h3>Payment instructions</h3><p class="typed" dir="auto">${payment}</p></div></section>`}
</body>
</html>`.source;
}
