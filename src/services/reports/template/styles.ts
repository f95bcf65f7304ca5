import { Markup } from '@/core/markup';
import { palette } from '@/core/palette';
import type { Paper } from '@/src/services/device/print.types';

/** TrueType files, as base64. */
export interface ReportFonts {
  regular: string;
  semibold: string;
}

const fontFace = (weight: number, base64: string) =>
  `@font-face { font-family: InterReport; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}); }`;

// Widths are shares of the page and nothing is a page high, because iOS prints at a scale of its own.
// The browser's PDF writer copies flat backgrounds, top and bottom borders, pictures and text, and nothing else.
const RULES = `
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body {
  font: 400 10pt/1.45 InterReport, sans-serif; color: ${palette.text};
  overflow-wrap: anywhere; text-rendering: geometricPrecision;
}
h1, h2, h3, b { font-weight: 600; }
img { display: block; }
.whole { break-inside: avoid; page-break-inside: avoid; }
.typed { white-space: pre-wrap; }
.quiet { color: ${palette.secondary}; }

header { display: flex; align-items: center; gap: 14pt; padding-bottom: 14pt; border-bottom: 2pt solid ${palette.primary}; }
.logo { flex: none; max-width: 150pt; max-height: 64pt; }
.business { flex: 1; min-width: 0; font-size: 9pt; }
.business b { display: block; font-size: 14pt; line-height: 1.25; padding-bottom: 2pt; }
.title { flex: none; margin-left: auto; text-align: right; }
.title:first-child { margin-left: 0; text-align: left; }
h1 { font-size: 20pt; line-height: 1.2; color: ${palette.deep}; }

.summary { display: flex; align-items: flex-start; gap: 18pt; padding-top: 16pt; }
.summary > div { flex: 1; min-width: 0; }
.summary b { display: block; font-size: 12pt; line-height: 1.3; }
.summary > .amount { flex: none; min-width: 120pt; padding: 10pt 14pt; text-align: right; }
.amount b { font-size: 18pt; }
.amount, .payment { background: ${palette.tint}; border-radius: 6pt; }
h3 { font-size: 8.5pt; padding-bottom: 3pt; color: ${palette.deep}; }

section { padding-top: 16pt; }
h2 {
  display: flex; align-items: baseline; justify-content: space-between; padding-bottom: 4pt;
  font-size: 13pt; border-bottom: 0.75pt solid ${palette.hairline}; break-after: avoid;
}
h2 span { font-size: 9pt; font-weight: 400; }
h2 + p { padding-top: 8pt; }

.pair { display: flex; justify-content: space-between; padding-top: 10pt; }
figure { width: 48.7%; }
.mount { background: ${palette.neutralTint}; }
.mount img { width: 100%; height: auto; }
figcaption { padding-top: 4pt; font-size: 9pt; line-height: 1.35; }
.stamp { display: flex; flex-wrap: wrap; justify-content: space-between; column-gap: 8pt; font-size: 7.5pt; }
.check { font-size: 7pt; }

.payment { padding: 12pt 14pt; }
.payment h3 { font-size: 11pt; }
`;

export function styleSheet(fonts: ReportFonts, { width, height, margin }: Paper): Markup {
  const page = `@page { size: ${width}pt ${height}pt; margin: ${margin}pt; }`;
  return new Markup(page + fontFace(400, fonts.regular) + fontFace(600, fonts.semibold) + RULES);
}
