import type { View } from 'react-native';

import { nextFrame, withTimeout } from '@/src/utils/async';
import { createSignal } from '@/src/utils/signal';
import { captureView } from '../device/capture';
import type { CaptureScene, Scene } from './scene';

const CAPTURE_TIMEOUT_MS = 30_000;

/** A scene that is waiting to be drawn. The view answers when it is laid out and its image has loaded. */
export interface Showing {
  key: number;
  scene: Scene;
  onDrawn(view: View): void;
  onFailed(error: Error): void;
}

/** Joins the stamp queue, which wants captures, to the view that draws them. */
export interface Stage {
  capture: CaptureScene;
  showing(): Showing | null;
  subscribe(listener: () => void): () => void;
}

export function createStage(): Stage {
  const changed = createSignal();
  let showing: Showing | null = null;
  let shown = 0;

  function show(next: Showing | null): void {
    showing = next;
    changed.emit();
  }

  async function drawAndCapture(scene: Scene): Promise<string> {
    const view = await new Promise<View>((onDrawn, onFailed) =>
      show({ key: ++shown, scene, onDrawn, onFailed }),
    );
    // A loaded image reaches the screen on a later frame, and a capture never waits for it.
    await nextFrame();
    await nextFrame();
    return captureView(view, scene.canvas);
  }

  return {
    capture: (scene) =>
      withTimeout(drawAndCapture(scene), CAPTURE_TIMEOUT_MS, 'Drawing the stamp took too long.').finally(() =>
        show(null),
      ),
    showing: () => showing,
    subscribe: changed.subscribe,
  };
}
