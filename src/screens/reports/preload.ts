import { prepareToPrint } from '@/src/services/reports/generate';
import { throwLoadError } from '@/src/utils/errors';
import { logAs } from '@/src/utils/log';

export const loadPdfPages = async () => (await import('./PdfPages').catch(throwLoadError)).default;

/** Fetches what reports need and the start-up bundle leaves out, while a browser still has its network. */
export function preloadReports(): void {
  // Whatever fails here is tried again, and reported, when a report needs it.
  Promise.all([prepareToPrint(), loadPdfPages()]).catch(logAs('Preloading reports'));
}
