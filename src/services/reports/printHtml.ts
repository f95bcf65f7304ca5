import { TimeoutError, withTimeout } from '@/src/utils/async';
import { logError } from '@/src/utils/log';
import { printer } from '../device/print';
import type { Paper } from '../device/print.types';

const BASE_LIMIT_MS = 8000;
const LIMIT_MS_PER_MEGABYTE = 6000;
const TOO_LONG = 'The PDF took too long to make.';

/** Gives a temporary PDF. Android may drop its printing web view and never answer, so a silent print is started once more. */
export async function printHtml(html: string, paper: Paper): Promise<string> {
  const limitMs = BASE_LIMIT_MS + (LIMIT_MS_PER_MEGABYTE * html.length) / 1e6;
  const first = printer.print(html, paper);
  try {
    return await withTimeout(first, limitMs, TOO_LONG);
  } catch (error) {
    if (!(error instanceof TimeoutError)) throw error;
    logError('Printing', error);
    // The first may only be slow.
    return withTimeout(Promise.race([first, printer.print(html, paper)]), limitMs, TOO_LONG);
  }
}
