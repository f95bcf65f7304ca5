import { expect, test, type Page } from '@playwright/test';

import type { App } from './app';
import { unspaced } from './readers';

/** The report's margin, less the empty space that a character's box may put in it. */
const MARGIN = 36;
const HEADING = /^(Notes|Before|After|\d+ photos?|Payment instructions)$/;

/** In points from the page's top left corner. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface PdfPage {
  width: number;
  height: number;
  words: (Box & { text: string })[];
  /** `transparent` is said of the top left pixel. */
  pictures: (Box & { pixels: { width: number; height: number }; transparent: boolean })[];
}

export interface Pdf {
  bytes: number;
  pages: PdfPage[];
  /** All text in reading order, without white space, since lines may wrap anywhere. */
  text: string;
}

export async function readPdf(file: Buffer): Promise<Pdf> {
  const { getDocument, ImageKind, OPS, Util } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(file), stopAtErrors: true }).promise;
  const pages: PdfPage[] = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { width, height } = page.getViewport({ scale: 1 });
    const boxAt = (x: number, y: number, across: number, up: number): Box => ({
      left: x,
      right: x + across,
      top: height - Math.max(y, y + up),
      bottom: height - Math.min(y, y + up),
    });

    const words = (await page.getTextContent()).items.flatMap((item) =>
      'str' in item && item.str.trim() !== ''
        ? [{ text: item.str, ...boxAt(item.transform[4], item.transform[5], item.width, item.height) }]
        : [],
    );

    const pictures: PdfPage['pictures'] = [];
    const { fnArray, argsArray } = await page.getOperatorList();
    const saved: number[][] = [];
    let matrix = [1, 0, 0, 1, 0, 0];
    for (const [at, operator] of fnArray.entries()) {
      const args = argsArray[at];
      if (operator === OPS.save) saved.push(matrix);
      if (operator === OPS.restore) matrix = saved.pop() ?? matrix;
      if (operator === OPS.transform) matrix = Util.transform(matrix, args);
      if (operator === OPS.paintImageXObject) {
        const [across = 0, , , up = 0, x = 0, y = 0] = matrix;
        const decoded = args[0].startsWith('g_') ? page.commonObjs : page.objs;
        const { kind, data } = await new Promise<{ kind: number; data: Uint8Array }>((got) =>
          decoded.get(args[0], got),
        );
        const transparent = kind === ImageKind.RGBA_32BPP && data[3] === 0;
        pictures.push({
          pixels: { width: args[1], height: args[2] },
          transparent,
          ...boxAt(x, y, across, up),
        });
      }
    }
    pages.push({ width, height, words, pictures });
  }
  await pdf.destroy();
  const text = unspaced(pages.flatMap(({ words }) => words.map((word) => word.text)).join(''));
  return { bytes: file.length, pages, text };
}

/** No page is blank, ends with a heading, or has anything in its margins. */
function expectSoundPages({ pages }: Pdf): void {
  for (const { width, height, words, pictures } of pages) {
    expect(words.length).toBeGreaterThan(0);
    expect(words.at(-1)?.text).not.toMatch(HEADING);
    const outside = (box: Box) =>
      Math.min(box.left, box.top, width - box.right, height - box.bottom) < MARGIN;
    expect([...words, ...pictures].filter(outside)).toEqual([]);
  }
}

/** Starts watching for the frame that the app prints from. The result gives the last HTML that was put in one. */
async function watchPrintedHtml(page: Page): Promise<() => Promise<string>> {
  const seen = await page.evaluateHandle(() => {
    const last = { html: '' };
    new MutationObserver((changes) => {
      for (const node of changes.flatMap(({ addedNodes }) => [...addedNodes])) {
        if (node instanceof HTMLIFrameElement) last.html = node.srcdoc;
      }
    }).observe(document.body, { childList: true });
    return last;
  });
  return () => seen.evaluate(({ html }) => html);
}

/** Prints as Android's web view does: with Chromium, no scripts and no network. */
async function printInChromium(page: Page, html: string): Promise<Buffer> {
  const context = await page.context().browser()!.newContext({ javaScriptEnabled: false, offline: true });
  try {
    const sheet = await context.newPage();
    await sheet.setContent(html);
    return await sheet.pdf({ preferCSSPageSize: true });
  } finally {
    await context.close();
  }
}

/** From the job editor: makes the report, then checks the file that the browser build shares and Chromium's print of its HTML. */
export async function checkBothPdfs(
  app: App,
  check: (pdf: Pdf) => void,
): Promise<{ name: string; html: string }> {
  const printedHtml = await watchPrintedHtml(app.page);
  await app.generateReport();
  const html = await printedHtml();
  const { name, bytes } = await app.download('Share PDF');
  const files = {
    'the browser build’s file': bytes,
    'Chromium’s print': await printInChromium(app.page, html),
  };
  for (const [title, file] of Object.entries(files)) {
    await test.step(title, async () => {
      await test.info().attach(title, { body: file, contentType: 'application/pdf' });
      const pdf = await readPdf(file);
      expectSoundPages(pdf);
      check(pdf);
    });
  }
  return { name, html };
}
