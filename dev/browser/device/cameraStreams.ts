import type {Size} from '../../../domain/booth/crop';
import sceneUrl from '../../demo/art/camera-scene.jpg';
import {createCanvasContext, loadImage} from './images';

const FRAME_INTERVAL_MS = 150;
const SCANNER_FRAME_SIZE = {width: 390, height: 844};

const createCanvasStream = (
  size: Size,
  drawFrame: (context: CanvasRenderingContext2D) => unknown,
): MediaStream => {
  const context = createCanvasContext(size);
  const stream = context.canvas.captureStream();
  const drawWhileActive = async () => {
    await drawFrame(context);
    if (stream.active) {
      setTimeout(drawWhileActive, FRAME_INTERVAL_MS);
    }
  };
  drawWhileActive();
  return stream;
};

/** Rasterises the QR that the workbench's other phone displays, if it shows one. */
const captureOtherPhoneQr = async () => {
  const frames = Array.from(window.parent.document.querySelectorAll('iframe'));
  const otherPhone = frames
    .map(frame => frame.contentWindow)
    .find(frame => frame !== window);
  const svg = otherPhone?.document.querySelector(
    '[aria-label="Your member QR code"] svg',
  );
  if (
    !svg?.checkVisibility() ||
    !otherPhone?.phone.deviceStore.getState().isHeldToCamera
  ) {
    return null;
  }
  return loadImage(
    `data:image/svg+xml,${encodeURIComponent(
      new XMLSerializer().serializeToString(svg),
    )}`,
  );
};

const drawOtherPhone = async (context: CanvasRenderingContext2D) => {
  const qrImage = await captureOtherPhoneQr();
  const fillShape = (
    color: string,
    ...shape: Parameters<typeof context.roundRect>
  ) => {
    context.fillStyle = color;
    context.beginPath();
    context.roundRect(...shape);
    context.fill();
  };
  fillShape(
    '#191210',
    0,
    0,
    SCANNER_FRAME_SIZE.width,
    SCANNER_FRAME_SIZE.height,
  );
  if (qrImage) {
    fillShape('#B8622A', 85, 215, 220, 340, 26);
    fillShape('#FFFFFF', 102, 285, 186, 200, 14);
    context.drawImage(qrImage, 122, 312, 145, 145);
  }
};

const openWebcam = () => navigator.mediaDevices.getUserMedia({video: true});

export const openScannerStream = async (): Promise<MediaStream> =>
  window.parent === window
    ? openWebcam()
    : createCanvasStream(SCANNER_FRAME_SIZE, drawOtherPhone);

export const openBoothStream = (): Promise<MediaStream> =>
  openWebcam().catch(async () => {
    const scene = await loadImage(sceneUrl);
    return createCanvasStream(scene, context => context.drawImage(scene, 0, 0));
  });
