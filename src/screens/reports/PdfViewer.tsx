import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { FailureView } from '@/src/components/FailureView';
import { Icon } from '@/src/components/Icon';
import { Touchable } from '@/src/components/Touchable';
import { colors, radius, space } from '@/src/config/theme';
import { useStore } from '@/src/context/StoreContext';
import { readPdfBase64 } from '@/src/services/reports/pdfFile';
import { logAndDescribe } from '@/src/utils/errors';
import { loadPdfPages } from './preload';

/** A web view is sent each answer as a script, so the file crosses in pieces rather than as one of 10 MB. */
const PIECE_LENGTH = 1_000_000;

interface Source {
  Pages: Awaited<ReturnType<typeof loadPdfPages>>;
  base64: string;
}

/** Shows one file. Give it a new key for another. */
export function PdfViewer({ pdfUri }: { pdfUri: string }) {
  const store = useStore();
  const [source, setSource] = useState<Source | null>(null);
  const [error, setError] = useState<string | null>(null);
  const [open, setOpen] = useState(false);
  const [zoomed, setZoomed] = useState(false);

  useEffect(() => {
    if (source || error !== null) return;
    Promise.all([loadPdfPages(), readPdfBase64(store, pdfUri)]).then(
      ([Pages, base64]) => setSource({ Pages, base64 }),
      (failure: unknown) => setError(logAndDescribe('Loading a PDF', failure)),
    );
  }, [store, pdfUri, source, error]);

  if (error !== null) {
    const retry = () => {
      setSource(null);
      setOpen(false);
      setError(null);
    };
    return (
      <FailureView title="The pages cannot be shown" message={error} action="Try again" onAction={retry} />
    );
  }

  return (
    <View style={styles.background}>
      {source && (
        <source.Pages
          dom={{ style: styles.background, contentInsetAdjustmentBehavior: 'never' }}
          zoomed={zoomed}
          readPiece={async (offset) => source.base64.slice(offset, offset + PIECE_LENGTH)}
          onOpen={async () => setOpen(true)}
          onError={async (message) => setError(logAndDescribe('Drawing a PDF', message))}
        />
      )}
      {open ? (
        <Touchable
          aria-label={zoomed ? 'Zoom out' : 'Zoom in'}
          onPress={() => setZoomed(!zoomed)}
          style={styles.zoom}
        >
          <Icon name={zoomed ? 'contract-outline' : 'expand-outline'} color={colors.white} />
        </Touchable>
      ) : (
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
