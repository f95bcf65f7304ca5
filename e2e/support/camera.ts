/** Runs in the page: the camera now sees one colour or two, at a size of its own. */
export async function pointCameraAt({ colour, leftColour = colour, width, height }) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const fill = (fillStyle, upTo) =>
    Object.assign(canvas.getContext('2d'), { fillStyle }).fillRect(0, 0, upTo, height);
  setInterval(() => [fill(colour, width), fill(leftColour, width / 2)], 50);
  const video = Object.assign(document.querySelector('video'), { srcObject: canvas.captureStream() });
  await new Promise((ready) => video.addEventListener('canplaythrough', ready));
}

/** Runs in the page: the camera now has a torch and a zoom, and `window.lens` holds how they are set. */
export function addTorchAndZoom() {
  window.lens = { torch: false, zoom: 1 };
  MediaStreamTrack.prototype.getCapabilities = () => ({ torch: true, zoom: { min: 1, max: 9 } });
  MediaStreamTrack.prototype.applyConstraints = async ({ advanced: [{ torch, zoom }] }) => {
    window.lens = { torch: torch ?? window.lens.torch, zoom: zoom ?? window.lens.zoom };
  };
}
