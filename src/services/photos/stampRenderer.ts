import type { View } from 'react-native';

import { createQueue, nextFrame, withTimeout } from '@/src/utils/async';
import { createEmitter } from '@/src/utils/emitter';
import { captureView } from '../device/capture';
import type { CaptureDrawing, Drawing } from './drawing';

const CAPTURE_TIMEOUT_MS = 30_000;

/** A drawing that is waiting to be rendered. The view answers when it is laid out and its image has loaded. */
export interface RenderRequest {
  key: number;
  drawing: Drawing;
  onDrawn(view: View): void;
  onFailed(error: Error): void;
}

/** Joins the stamp queue, which wants captures, to the view that draws them one at a time. */
export interface StampRenderer {
  capture: CaptureDrawing;
  request(): RenderRequest | null;
  subscribe(listener: () => void): () => void;
}

export function createStampRenderer(): StampRenderer {
  const changed = createEmitter();
  const enqueue = createQueue();
  let request: RenderRequest | null = null;
  let shown = 0;

  function show(next: RenderRequest | null): void {
    request = next;
    changed.emit();
  }

  async function drawAndCapture(drawing: Drawing): Promise<string> {
    const view = await new Promise<View>((onDrawn, onFailed) =>
      show({ key: ++shown, drawing, onDrawn, onFailed }),
    );
    // A loaded image reaches the screen on a later frame, and a capture never waits for it.
    await nextFrame();
    await nextFrame();
    return captureView(view, drawing.canvas);
  }

  return {
    capture: (drawing) =>
      enqueue(() =>
        withTimeout(drawAndCapture(drawing), CAPTURE_TIMEOUT_MS, 'Drawing the stamp took too long.').finally(
          () => show(null),
        ),
      ),
    request: () => request,
    subscribe: changed.subscribe,
  };
}
