import { Component } from 'react';
import sharp from 'sharp';

import { scene } from '@/tests/support/scenes';
import { showPermissionPrompt } from './appState';
import { container, uriOf } from './container';
import { run } from './imaging';
import { isIos, phone } from './phone';
import { Accelerometer } from './sensors';

export const lens = phone.state(() => ({
  /** `granted`, `denied` or `undecided`. */
  permission: 'granted',
  /** What the next shot shows, upright. */
  view: { kind: 'quarters', width: 480, height: 640 },
  /** How the next cameras fail, each until it is mounted again: `hang`, `no uri` or `black`. */
  flaws: [],
}));

export const Camera = {
  getCameraPermissionsAsync: async () => ({ granted: lens.permission === 'granted' }),
  async requestCameraPermissionsAsync() {
    await showPermissionPrompt(lens.permission === 'undecided');
    if (lens.permission === 'undecided') lens.permission = 'granted';
    return Camera.getCameraPermissionsAsync();
  },
};

/** The sensor lies on its side: a portrait shot is stored turned, with a tag that says so. */
async function shotOf(view) {
  const upright = await run(scene(view).png({ compressionLevel: 1 }));
  const turned = sharp(upright.data).rotate(270).withMetadata({ orientation: 6 });
  return (await run(turned.withExifMerge({ IFD0: { Make: 'Example Optics' } }).jpeg({ quality: 92 }))).data;
}

/** Null near level, where the camera keeps its last orientation. */
function orientationAt({ x, y }) {
  if (Math.abs(x) >= 0.75) return x > 0 ? 'landscapeLeft' : 'landscapeRight';
  if (Math.abs(y) >= 0.75) return y > 0 ? 'portrait' : 'portraitUpsideDown';
  return null;
}

export class CameraView extends Component {
  taking = false;

  componentDidMount() {
    setImmediate(() => this.props.onCameraReady?.());
    // Only iOS says how it will turn a shot.
    this.tilt = Accelerometer.addListener((up) => {
      const orientation = isIos && orientationAt(up);
      if (orientation) this.props.onResponsiveOrientationChanged?.({ orientation });
    });
  }

  componentWillUnmount() {
    this.tilt.remove();
  }

  async takePictureAsync() {
    if (this.taking) throw new Error('Camera is not ready yet.');
    const flaw = (this.flaw ??= lens.flaws.shift());
    if (flaw === 'hang') return new Promise(() => {});
    if (flaw === 'no uri') return {};
    this.taking = true;
    const jpeg = await shotOf(flaw === 'black' ? { ...lens.view, kind: 'black' } : lens.view);
    this.taking = false;
    phone.step('shoot');
    return {
      uri: uriOf(container.temporary('Camera', 'jpg', jpeg)),
      width: lens.view.width,
      height: lens.view.height,
    };
  }

  render() {
    return null;
  }
}
