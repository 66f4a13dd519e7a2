import { qrSvg } from '@loadgate/shared';
import { chromium, type LaunchOptions, type Page } from '@playwright/test';
import { shown } from './pages';

/** Saves what a page shows as a video of one frame. */
export const film = (page: Page, path: string) => page.screenshot({ path, type: 'jpeg', quality: 80 });

/** A Chromium whose own fake camera plays that video. It reads the file anew each time that the camera starts. */
export const launchWithCamera = (options: LaunchOptions, video: string) =>
  chromium.launch({
    ...options,
    channel: 'chromium',
    args: [...(options.args ?? []), `--use-file-for-fake-video-capture=${video}`],
  });

const CAMERA = 'fake-camera';

/** Gives the page a camera that films a canvas, from its next load on. `showToCamera` decides what it sees. */
export async function installCanvasCamera(page: Page) {
  await page.addInitScript((name) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1280, height: 720 });
    const view = { picture: undefined as HTMLImageElement | undefined };
    Object.assign(window, { [name]: view });
    const context = canvas.getContext('2d')!;
    navigator.mediaDevices.getUserMedia = async () => {
      const stream = canvas.captureStream();
      const filming = setInterval(() => {
        if (!stream.active) return clearInterval(filming);
        context.resetTransform();
        context.fillStyle = '#777';
        context.fillRect(0, 0, canvas.width, canvas.height);
        // Held a little askew, as by a hand.
        context.translate(canvas.width / 2, canvas.height / 2);
        context.rotate(0.1);
        if (view.picture) context.drawImage(view.picture, -230, -230, 460, 460);
      }, 50);
      return stream;
    };
  }, CAMERA);
}

/** Holds a picture in front of the camera, or nothing. Gives the page's time at that moment. */
export const showToCamera = (page: Page, address: string | null) =>
  page.evaluate(
    async ([name, src]) => {
      const picture = src ? Object.assign(new Image(), { src }) : undefined;
      await picture?.decode();
      Object.assign(Reflect.get(window, name), { picture });
      return performance.now();
    },
    [CAMERA, address] as const,
  );

/** A picture of the QR code that a screen shows. */
export async function photographCode(page: Page) {
  const png = await shown(page, 'qr-code').screenshot({ scale: 'css' });
  return `data:image/png;base64,${png.toString('base64')}`;
}

/** A picture of a QR code that holds `text`. */
export const pictureOfCode = (text: string) =>
  `data:image/svg+xml,${encodeURIComponent(qrSvg(text).replace('<svg', '<svg width="460" height="460"'))}`;

/** On Check a pass: shows a picture until it is answered. */
export async function scan(page: Page, address: string) {
  await showToCamera(page, address);
  await shown(page, 'pass-answer').waitFor();
  await showToCamera(page, null);
}

/** After a first sign-in: waits until the tablet has registered its key, and fetched the list that holds it. */
export const waitForKey = (page: Page) =>
  page.waitForFunction(() => {
    const paths = performance.getEntriesByType('resource').map(({ name }) => new URL(name).pathname);
    return paths.includes('/tablets') && paths.lastIndexOf('/sync/passes') > paths.indexOf('/tablets');
  });
