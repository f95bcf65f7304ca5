import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { FailureView } from '@/src/components/FailureView';
import { Icon } from '@/src/components/Icon';
import { Touchable } from '@/src/components/Touchable';
import { colors, radius, space } from '@/src/config/theme';
import { useStore } from '@/src/context/StoreContext';
import { readPdfBase64 } from '@/src/services/reports/pdfFile';
import { logAndDescribe } from '@/src/utils/errors';
import { logError } from '@/src/utils/log';
import { loadPdfPages } from './preload';

/** A web view is sent each answer as a script, so the file crosses in pieces rather than as one of 10 MB. */
const PIECE_LENGTH = 1_000_000;

/** A web view whose script fails, as pdf.js does in an old one, calls nothing back. */
const OPEN_LIMIT_MS = 15_000;
const NO_ANSWER =
  'This device’s web view did not open them, and may need an update. The report is made, and Share PDF still works.';

interface Source {
  Pages: Awaited<ReturnType<typeof loadPdfPages>>;
  base64: string;
}

/** Shows one file. Give it a new key for another. */
export function PdfViewer({ pdfUri }: { pdfUri: string }) {
  const store = useStore();
  const [source, setSource] = useState<Source | null>(null);
  const [error, setError] = useState<string | null>(null);
  const [pages, setPages] = useState<'opening' | 'late' | 'open'>('opening');
  const [zoomed, setZoomed] = useState(false);

  useEffect(() => {
    if (source || error !== null) return;
    Promise.all([loadPdfPages(), readPdfBase64(store, pdfUri)]).then(
      ([Pages, base64]) => setSource({ Pages, base64 }),
      (cause: unknown) => setError(logAndDescribe('Loading a PDF', cause)),
    );
  }, [store, pdfUri, source, error]);

  useEffect(() => {
    if (!source || pages !== 'opening') return;
    const timer = setTimeout(() => {
      logError('Drawing a PDF', new Error('The web view did not answer.'));
      setPages('late');
    }, OPEN_LIMIT_MS);
    return () => clearTimeout(timer);
  }, [source, pages]);

  const retry = () => {
    setSource(null);
    setPages('opening');
    setError(null);
  };
  const failure = (message: string) => (
    <FailureView title="The pages cannot be shown" message={message} action="Try again" onAction={retry} />
  );
  if (error !== null) return failure(error);

  return (
    <View style={styles.background}>
      {source && (
        <source.Pages
          dom={{ style: styles.background, contentInsetAdjustmentBehavior: 'never' }}
          zoomed={zoomed}
          readPiece={async (offset) => source.base64.slice(offset, offset + PIECE_LENGTH)}
          onOpen={async () => setPages('open')}
          onError={async (message) => setError(logAndDescribe('Drawing a PDF', message))}
        />
      )}
      {pages === 'open' && (
        <Touchable
          aria-label={zoomed ? 'Zoom out' : 'Zoom in'}
          onPress={() => setZoomed(!zoomed)}
          style={styles.zoom}
        >
          <Icon name={zoomed ? 'contract-outline' : 'expand-outline'} color={colors.white} />
        </Touchable>
      )}
      {/* The web view stays beneath, so that one which is only slow can still finish. */}
      {pages === 'late' && <View style={StyleSheet.absoluteFill}>{failure(NO_ANSWER)}</View>}
      {pages === 'opening' && (
        <ActivityIndicator
          aria-label="Opening the report"
          color={colors.primary}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, backgroundColor: colors.hairline },
  zoom: {
    position: 'absolute',
    bottom: space.lg,
    end: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.cameraPill,
  },
});
