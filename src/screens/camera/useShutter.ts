import { useNavigation } from '@react-navigation/native';
import type { CameraView } from 'expo-camera';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import { Animated, type View } from 'react-native';

import { useStamping } from '@/src/context/StampContext';
import { useStore } from '@/src/context/StoreContext';
import { useTask } from '@/src/hooks/useTask';
import type { NewPhoto } from '@/src/services/photos/savePhoto';
import { CameraStoppedError, takePhoto } from '@/src/services/photos/takePhoto';
import { logAs } from '@/src/utils/log';
import type { FactsNow } from './useShotFacts';

const BLINK_MS = 90;
/** Stamping waits this long after a shot, so that it does not slow the next one of a burst. */
const QUIET_MS = 700;

export function useShutter(factsNow: FactsNow, restartCamera: () => void) {
  const store = useStore();
  const navigation = useNavigation();
  const { pauseDuring } = useStamping();
  const { run, busy } = useTask('The photo was not saved');
  const camera = useRef<CameraView>(null);
  const view = useRef<View>(null);
  const saving = useRef<Promise<unknown> | null>(null);
  const [blink] = useState(() => new Animated.Value(0));

  // A camera that is unmounted mid-shot may never deliver it, so leaving waits for the shot.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!saving.current) return;
        event.preventDefault();
        void saving.current.then(() => navigation.dispatch(event.data.action));
      }),
    [navigation],
  );

  /** The shutter is ready again only after `onSaved`. */
  const shoot = (photo: NewPhoto, onSaved: (id: string) => Promise<void>) =>
    run(async () => {
      if (!camera.current || !view.current) return;
      const facts = factsNow();
      const shot = pauseDuring(takePhoto(store, photo, facts, camera.current, view.current), QUIET_MS);
      saving.current = Promise.allSettled([shot]).then(() => (saving.current = null));
      // Not every device can vibrate.
      impactAsync(ImpactFeedbackStyle.Medium).catch(logAs('Vibrating'));
      blink.setValue(0.8);
      setTimeout(() => blink.setValue(0), BLINK_MS);
      const id = await shot.catch((error: unknown) => {
        if (error instanceof CameraStoppedError) restartCamera();
        throw error;
      });
      await onSaved(id);
    });

  return { camera, view, blink, shoot, busy };
}
