'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState, type CSSProperties } from 'react';

import { colors, COLUMN, space } from '@/src/config/theme';
import { openPdf, type OpenedPdf, type ReadPiece } from './pdfEngine';
import { PdfPage } from './PdfPage';

interface Props {
  readPiece: ReadPiece;
  zoomed: boolean;
  onOpen(): Promise<void>;
  onError(message: string): Promise<void>;
  dom?: DOMProps;
}

const ZOOM = 2;

/** The pages of one PDF. On a phone this runs in a web view; Expo requires the default export. */
export default function PdfPages({ readPiece, zoomed, onOpen, onError }: Props) {
  const scroller = useRef<HTMLDivElement>(null);
  const [opened, setOpened] = useState<OpenedPdf | null>(null);
  const fail = (error: unknown) => void onError(error instanceof Error ? error.message : String(error));

  const open = useEffectEvent((closed: AbortSignal) =>
    openPdf(readPiece, closed).then(
      (result) => {
        setOpened(result);
        void onOpen();
      },
      (error: unknown) => closed.aborted || fail(error),
    ),
  );
  useEffect(() => {
    const mounted = new AbortController();
    void open(mounted.signal);
    return () => mounted.abort();
  }, []);

  // Zooming keeps the reader's place.
  const scrolledShare = useRef(0);
  useLayoutEffect(() => {
    scroller.current?.scrollTo({ top: scrolledShare.current * scroller.current.scrollHeight });
  }, [zoomed]);

  const scale = zoomed ? ZOOM : 1;
  return (
    <div
      ref={scroller}
      role="region"
      aria-label="Report pages"
      tabIndex={0}
      style={styles.scroller}
      onScroll={({ currentTarget: { scrollTop, scrollHeight } }) =>
        (scrolledShare.current = scrollTop / scrollHeight)
      }
    >
      <div style={{ ...styles.pages, width: `${scale * 100}%`, maxWidth: scale * COLUMN.maxWidth }}>
        {opened &&
          Array.from({ length: opened.pdf.numPages }, (_, at) => (
            <PdfPage
              key={at}
              {...opened}
              number={at + 1}

              scroller={scroller}
              onError={fail}
            />
          ))}
      </div>
    </div>
  );
}

const styles = {
  scroller: {
    position: 'absolute',
    inset: 0,
    overflow: 'auto',
    overflowAnchor: 'none',
    background: colors.hairline,
  },
  pages: { display: 'grid', gap: space.md, padding: space.md, margin: '0 auto', boxSizing: 'border-box' },
} satisfies Record<string, CSSProperties>;
