import { useLayoutEffect, useSyncExternalStore, type PropsWithChildren } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { LEFT_TO_RIGHT } from '@/src/config/theme';
import { createEmitter } from '@/src/utils/emitter';

/** A screen that changes later than this after a tap is not met by that tap's second half. */
const RECENT_TAP_MS = 1000;
const GUARD_MS = 400;
/** How far the second half of a double tap strays from the first. */
const REACH = 44;

let lastTap = { x: 0, y: 0, at: -Infinity };
let guarded: typeof lastTap | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
const changed = createEmitter();

function noteTap({ nativeEvent }: GestureResponderEvent): boolean {
  lastTap = { x: nativeEvent.pageX, y: nativeEvent.pageY, at: performance.now() };
  return false;
}

function setGuarded(tap: typeof guarded): void {
  guarded = tap;
  changed.emit();
}

function guardLastTap(): void {
  if (performance.now() - lastTap.at > RECENT_TAP_MS) return;
  setGuarded(lastTap);
  clearTimeout(timer);
  timer = setTimeout(() => setGuarded(null), GUARD_MS);
}

/** For whatever covers other controls: as it comes and as it goes, the place last tapped takes no tap for a moment. */
export function useDoubleTapGuard(): void {
  useLayoutEffect(() => {
    guardLastTap();
    return guardLastTap;
  }, []);
}

/** Goes around the content of each window: the app's and each `Modal`'s. */
export function DoubleTapGuard({ children }: PropsWithChildren) {
  const tap = useSyncExternalStore(changed.subscribe, () => guarded);
  return (
    <View style={styles.window} onStartShouldSetResponderCapture={noteTap}>
      {children}
      {tap && (
        <View style={styles.layer}>
          <View
            testID="double-tap-guard"
            collapsable={false}
            style={[styles.guard, { left: tap.x - REACH, top: tap.y - REACH }]}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  layer: { ...StyleSheet.absoluteFill, ...LEFT_TO_RIGHT, overflow: 'hidden', pointerEvents: 'box-none' },
  guard: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
