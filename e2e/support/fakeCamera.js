import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getLaunchOptions } from '../../dev/testing/chromium.js';

const FRAME = { width: 640, height: 480 };
const NEUTRAL_CHROMA = 128;
// One file per worker process, since each worker has its own browser.
const VIDEO_PATH = join(tmpdir(), `midrail-camera-${process.pid}.y4m`);

process.on('exit', () => rmSync(VIDEO_PATH, { force: true }));

/** Pass to `test.use` to give the browser a camera that shows what `showToCamera` wrote. */
export const FAKE_CAMERA_OPTIONS = {
  launchOptions: getLaunchOptions([
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
  ]),
};

/** Runs in the page. Centres the image in a grey frame, and returns each pixel's luma. */
async function renderFrame({ imageBytes, width, height }) {
  const image = await createImageBitmap(new Blob([new Uint8Array(imageBytes)]));
  const canvas = new OffscreenCanvas(width, height).getContext('2d');
  const scale = Math.min(1, width / image.width, height / image.height);
  const [imageWidth, imageHeight] = [image.width * scale, image.height * scale];
  canvas.fillStyle = 'gray';
  canvas.fillRect(0, 0, width, height);
  canvas.drawImage(image, (width - imageWidth) / 2, (height - imageHeight) / 2, imageWidth, imageHeight);
  return canvas
    .getImageData(0, 0, width, height)
    .data.filter((_, index) => index % 4 === 1)
    .join();
}

/** Makes the fake camera show `pngBuffer`. Call it before the app opens the camera. `page` decodes the PNG. */
export async function showToCamera(page, pngBuffer) {
  const luma = await page.evaluate(renderFrame, { imageBytes: [...pngBuffer], ...FRAME });
  const header = `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const chroma = Buffer.alloc((FRAME.width * FRAME.height) / 2, NEUTRAL_CHROMA);
  writeFileSync(
    VIDEO_PATH,
    Buffer.concat([Buffer.from(header), Buffer.from(luma.split(',').map(Number)), chroma]),
  );
}
