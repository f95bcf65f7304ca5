import { loadAsync } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { fontFiles } from '@/src/config/fontFiles';
import { fonts } from '@/src/config/theme';
import { StoreProvider } from '@/src/context/StoreContext';
import { offlineFontSource } from '@/src/services/device/fontSource';
import { openStore } from '@/src/services/store/launch';
import type { Store } from '@/src/services/store/store';
import { logAndDescribe } from '@/src/utils/errors';
import { logAs } from '@/src/utils/log';
import { FailureView } from './FailureView';
import { iconFont } from './Icon';

async function loadFonts(): Promise<void> {
  const { [fonts.stamp]: stampFont, ...others } = fontFiles;
  const loadStampFont = async () => loadAsync(fonts.stamp, await offlineFontSource(stampFont));
  // The app is usable in the system's font.
  await Promise.all([
    loadAsync({ ...others, ...iconFont }).catch(logAs('Loading fonts')),
    loadStampFont().catch(logAs('Loading the stamp font')),
  ]);
}

/** Shows nothing, behind the splash screen, until the data is open and the fonts are loaded. */
export function StartupGate({ children }: PropsWithChildren) {
  const [fontsSettled, setFontsSettled] = useState(false);
  const [opened, setOpened] = useState<{ store: Store } | { error: string } | null>(null);
  const settled = opened !== null && fontsSettled;

  useEffect(() => {
    void loadFonts().then(() => setFontsSettled(true));
  }, []);

  useEffect(() => {
    if (opened === null)
      openStore().then(
        (store) => setOpened({ store }),
        (error: unknown) => setOpened({ error: logAndDescribe('Opening the data', error) }),
      );
  }, [opened]);

  useEffect(() => {
    if (settled) hide();
  }, [settled]);

  if (!settled) return null;
  if ('store' in opened) return <StoreProvider value={opened.store}>{children}</StoreProvider>;
  return (
    <FailureView
      title="Your jobs could not be opened"
      message={`${opened.error} Nothing has been deleted.`}
      action="Try again"
      onAction={() => setOpened(null)}
    />
  );
}
