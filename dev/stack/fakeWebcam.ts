import type {Page} from '@playwright/test';

/** Replaces the webcam with a stream of a canvas. Call it before the app loads. */
export const installFakeWebcam = (page: Page): Promise<unknown> =>
  page.addInitScript(`
    window.webcamImage = new Image();
    navigator.mediaDevices.getUserMedia = async () => {
      const canvas = Object.assign(document.createElement('canvas'), {width: 390, height: 844});
      const context = canvas.getContext('2d');
      setInterval(() => {
        context.fillRect(0, 0, canvas.width, canvas.height);
        context.drawImage(window.webcamImage, 0, 0);
      }, 100);
      return canvas.captureStream();
    };`);

export const showToWebcam = (page: Page, png: Buffer): Promise<unknown> =>
  page.evaluate(
    `void (window.webcamImage.src = 'data:image/png;base64,${png.toString(
      'base64',
    )}')`,
  );
