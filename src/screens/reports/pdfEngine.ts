import {
  getDocument,
  VerbosityLevel,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
// Importing the worker runs it in this thread: a web view on a file address cannot start a real one.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

/** Sharp when zoomed in on a phone, and at most 15 MB a page. */
const MAX_CANVAS_WIDTH = 1600;

/** The file's base64 text from a character offset on. Shorter than the rest if that is long, and empty at the end. */
export type ReadPiece = (offset: number) => Promise<string>;

export interface OpenedPdf {
  pdf: PDFDocumentProxy;
  /** The first page's, which a report's other pages share. */
  aspectRatio: number;
}

/** The document stays open until `closed` aborts. */
export async function openPdf(readPiece: ReadPiece, closed: AbortSignal): Promise<OpenedPdf> {
  let base64 = '';
  for (let piece = await readPiece(0); piece !== ''; piece = await readPiece(base64.length)) base64 += piece;
  const binary = atob(base64);
  const data = new Uint8Array(binary.length);
  for (let at = 0; at < data.length; at++) data[at] = binary.charCodeAt(at);

  closed.throwIfAborted();
  const loading = getDocument({ data, isEvalSupported: false, verbosity: VerbosityLevel.ERRORS });
  closed.addEventListener('abort', () => void loading.destroy());
  const pdf = await loading.promise;
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  return { pdf, aspectRatio: width / height };
}

/** Draws a page on a new canvas in `holder`. Aborting removes it, and frees its pixels and the page's pictures. */
export async function showPage(
  page: PDFPageProxy,
  holder: HTMLElement,
  width: number,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted) return;
  const pixels = Math.min(MAX_CANVAS_WIDTH, width * window.devicePixelRatio);
  const viewport = page.getViewport({ scale: pixels / page.getViewport({ scale: 1 }).width });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.style.cssText = 'position: absolute; width: 100%; height: 100%';

  const drawing = page.render({ canvas, viewport });
  signal.addEventListener('abort', () => {
    drawing.cancel();
    page.cleanup();
    canvas.remove();
    // iOS keeps a canvas's memory until its size is zero.
    canvas.width = canvas.height = 0;
  });
  await drawing.promise;
  if (!signal.aborted) holder.append(canvas);
}
