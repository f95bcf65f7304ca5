import type { View } from 'react-native';

import { nextFrame } from '@/src/utils/async';
import {
  SHOT_QUALITY,
  type CameraAbilities,
  type CaptureJpeg,
  type InspectCamera,
  type ZoomSetting,
} from './viewfinder.types';
import type { JpegRequest } from './web/jpegWorker';

/** Started with the app, while there is still a network to fetch it from. */
const encoder = new Worker(new URL('./web/jpegWorker', window.location.href));

const videoIn = (viewfinder: View) => (viewfinder as unknown as HTMLElement).querySelector('video');
const canShoot = (video: HTMLVideoElement) => video.readyState === video.HAVE_ENOUGH_DATA;
/** A feed that has died still passes for ready, and shows black or its last frame. */
const isLive = ({ srcObject, paused }: HTMLVideoElement) =>
  !paused &&
  (srcObject as MediaStream)
    .getVideoTracks()
    .some((track) => track.readyState === 'live' && track.enabled && !track.muted);
const sizeOf = (video: HTMLVideoElement) => ({ width: video.videoWidth, height: video.videoHeight });

/** A `VideoFrame` copies no pixels, but is upright only in browsers that know its rotation. */
const grab = (video: HTMLVideoElement) =>
  'VideoFrame' in window && 'rotation' in VideoFrame.prototype
    ? new VideoFrame(video)
    : createImageBitmap(video);

function abilitiesOf(video: HTMLVideoElement): CameraAbilities {
  const [track] = (video.srcObject as MediaStream).getVideoTracks();
  const { torch, zoom } = (track?.getCapabilities() ?? {}) as { torch?: boolean; zoom?: object };
  return {
    frame: sizeOf(video),
    hasTorch: Boolean(torch),
    hasZoom: Boolean(zoom),
    // expo-camera mirrors any camera that does not say that it faces away.
    isMirrored: (track?.getSettings().facingMode ?? 'user') === 'user',
  };
}

/** expo-camera does not pass on a zoom of 0, which would leave the last one in force. */
export const zoomSetting: ZoomSetting = (level) => Math.max(level ** 2, Number.EPSILON);

/** A browser calls its camera ready before it can shoot, and always reports 640 × 480. */
export const inspectCamera: InspectCamera = async (viewfinder) => {
  const video = videoIn(viewfinder);
  while (video?.isConnected) {
    if (canShoot(video)) return abilitiesOf(video);
    await nextFrame();
  }
  throw new Error('The camera closed before it was ready.');
};

/** expo-camera's browser version encodes in one blocking call, which holds up the feedback and the saving of the facts. */
export const captureJpeg: CaptureJpeg = async (_camera, viewfinder) => {
  const video = videoIn(viewfinder);
  if (!video || !canShoot(video) || !isLive(video)) return undefined;
  const size = sizeOf(video);
  const request: JpegRequest = { ...size, frame: await grab(video), quality: SHOT_QUALITY };
  const { port1, port2 } = new MessageChannel();
  encoder.postMessage(request, [request.frame, port2]);
  const { data } = await new Promise<MessageEvent<Blob | Error>>((answered) => (port1.onmessage = answered));
  port1.close();
  if (data instanceof Blob) return { ...size, uri: URL.createObjectURL(data) };
  throw data;
};
