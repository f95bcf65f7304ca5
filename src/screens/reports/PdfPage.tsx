import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState, type CSSProperties, type RefObject } from 'react';

import { cardShadow, colors } from '@/src/config/theme';
import { showPage } from './pdfEngine';

interface Props {
  pdf: PDFDocumentProxy;
  number: number;
  aspectRatio: number;
  scroller: RefObject<HTMLElement | null>;
  onError(error: unknown): void;
}

/** One sheet, which holds pixels only while it is on the screen or nearly so. */
export function PdfPage({ pdf, number, aspectRatio, scroller, onError }: Props) {
  const sheet = useRef<HTMLDivElement>(null);
  const [near, setNear] = useState(false);
  const [width, setWidth] = useState(0);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const observers = [
      new IntersectionObserver((entries) => setNear(entries.at(-1)?.isIntersecting ?? false), {
        root: scroller.current,
        rootMargin: '25% 0px',
      }),
      new ResizeObserver(([entry]) => setWidth(entry?.contentRect.width ?? 0)),
    ];
    for (const observer of observers) if (sheet.current) observer.observe(sheet.current);
    return () => observers.forEach((observer) => observer.disconnect());
  }, [scroller]);

  useEffect(() => {
    const holder = sheet.current;
    if (!near || width === 0 || !holder) return;
    const shown = new AbortController();
    pdf
      .getPage(number)
      .then((page) => showPage(page, holder, width, shown.signal))
      .catch((error: unknown) => shown.signal.aborted || fail(error));
    return () => shown.abort();
  }, [pdf, number, near, width]);

  return (
    <div
      ref={sheet}
      role="img"
      aria-label={`Page ${number} of ${pdf.numPages}`}
      style={{ ...paper, aspectRatio }}
    />
  );
}

const paper: CSSProperties = { position: 'relative', background: colors.white, boxShadow: cardShadow };
