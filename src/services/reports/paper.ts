import type { Paper } from '../device/print.types';

const MARGIN = 40;
export const LETTER: Paper = { width: 612, height: 792, margin: MARGIN };
export const A4: Paper = { width: 595, height: 842, margin: MARGIN };

/** The regions that Unicode's locale data gives US Letter, and the United States' other territories. */
const LETTER_REGIONS = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE AS GU MP VI'.split(' '));

export const paperFor = (region: string | null): Paper => (LETTER_REGIONS.has(region ?? '') ? LETTER : A4);
