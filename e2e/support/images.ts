import type {Page} from '@playwright/test';

import {button, expect, text} from './app';

interface Picture {
  width?: number;
  height?: number;
  /** The rind's colour. */
  color?: string;
  /** The radius of a grey patch, as a share of the short edge. */
  patch?: number;
  /** Leaves the shelf out, so that a PNG is transparent there. */
  cutOut?: boolean;
}

/** A wheel on a shelf, drawn by the browser. Its top left corner is pure red, to show which way is up. */
async function draw(page: Page, type: string, picture: Picture) {
  const address = await page.evaluate(
    ({type, width = 800, height = 600, color = '#E3C47F', patch = 0.04, cutOut}) => {
      const canvas = Object.assign(document.createElement('canvas'), {width, height});
      const pen = canvas.getContext('2d')!;
      const edge = Math.min(width, height);
      const disc = (fill, offset, radius) => {
        pen.fillStyle = fill;
        pen.beginPath();
        pen.arc(width / 2 + offset * edge, height / 2, radius * edge, 0, 2 * Math.PI);
        pen.fill();
      };
      pen.fillStyle = '#5C4630';
      if (!cutOut) pen.fillRect(0, 0, width, height);
      disc(color, 0, 0.42);
      disc('#8A8F8C', 0.15, patch);
      pen.fillStyle = '#FF0000';
      pen.fillRect(0, 0, edge / 10, edge / 10);
      return canvas.toDataURL(type, 0.9);
    },
    {type, ...picture},
  );
  return Buffer.from(address.split(',')[1], 'base64');
}

export const makeJpeg = (page: Page, picture: Picture = {}) => draw(page, 'image/jpeg', picture);
export const makePng = (page: Page, picture: Picture = {}) => draw(page, 'image/png', picture);

/** The JPEG as a phone held upright writes it: marked "turn a quarter clockwise", and with a position. */
export function withRotationAndGps(jpeg: Buffer) {
  const tiff = [
    '4d4d002a00000008',
    // Two tags: orientation 6, and the GPS directory's offset.
    '0002 011200030000000100060000 882500040000000100000026 00000000',
    // Latitude: north, and the offset of its three fractions, 46° 30′ 0″.
    '0002 00010002000000024e000000 000200050000000300000044 00000000',
    '0000002e00000001 0000001e00000001 0000000000000001',
  ];
  const exif = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(tiff.join('').replaceAll(' ', ''), 'hex'),
  ]);
  const marker = Buffer.of(0xff, 0xe1, 0, exif.length + 2);
  return Buffer.concat([jpeg.subarray(0, 2), marker, exif, jpeg.subarray(2)]);
}

/** Answers "Add photos" with those JPEGs. */
export async function pickFiles(page: Page, buffers: Buffer[]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await (
    await chooser
  ).setFiles(buffers.map((buffer, at) => ({name: `${at}.jpg`, mimeType: 'image/jpeg', buffer})));
}

/** Answers a form's photo button with that file, without waiting for the resize. */
export async function pickFile(page: Page, buffer: Buffer, name = 'Choose photo') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  const mimeType = buffer.includes('PNG\r\n') ? 'image/png' : 'image/jpeg';
  await (await chooser).setFiles({name: mimeType.replace('/', '.'), mimeType, buffer});
}

/** Picks the file through "Choose photo", and waits until the form shows it. */
export async function choosePhoto(page: Page, buffer: Buffer) {
  const shown = () =>
    page
      .locator('img')
      .filter({visible: true})
      .evaluateAll(images => images.map(image => image.src));
  const before = await shown();
  await pickFile(page, buffer);
  await expect
    .poll(async () => (await shown()).some(src => !before.includes(src)), {timeout: 60_000})
    .toBe(true);
  await expect(text(page, 'Preparing the photo…')).toBeHidden();
}

/** The photo files in the browser's storage, by path. */
export async function storedPhotos(page: Page): Promise<Record<string, Buffer>> {
  const files = await page.evaluate(async () => {
    const result = request =>
      new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const opening = indexedDB.open('cheese-log-files');
    opening.onupgradeneeded = () => opening.result.createObjectStore('files');
    const database = await result(opening);
    const store = database.transaction('files').objectStore('files');
    const [paths, blobs] = await Promise.all([store.getAllKeys(), store.getAll()].map(result));
    database.close();
    return Promise.all(
      paths.map(async (path, at) => [path, new Uint8Array(await blobs[at].arrayBuffer())]),
    );
  });
  return Object.fromEntries(files.map(([path, bytes]) => [path, Buffer.from(bytes)]));
}

/** A picture's size, and the corner that holds the red mark. */
export const inspectImage = (page: Page, bytes: Buffer) =>
  page.evaluate(async base64 => {
    const image = await createImageBitmap(await (await fetch(`data:;base64,${base64}`)).blob());
    const {width, height} = image;
    const pen = new OffscreenCanvas(width, height).getContext('2d')!;
    pen.drawImage(image, 0, 0);
    const corners = {
      'top left': [2, 2],
      'top right': [width - 3, 2],
      'bottom left': [2, height - 3],
      'bottom right': [width - 3, height - 3],
    };
    const isRed = ([x, y]) => pen.getImageData(x, y, 1, 1).data[0] > 200;
    return {width, height, mark: Object.keys(corners).find(name => isRed(corners[name]))};
  }, bytes.toString('base64'));

/** The red, green and blue of a picture's top right corner. */
export const cornerColor = (page: Page, bytes: Buffer) =>
  page.evaluate(async base64 => {
    const image = await createImageBitmap(await (await fetch(`data:;base64,${base64}`)).blob());
    const pen = new OffscreenCanvas(1, 1).getContext('2d')!;
    pen.drawImage(image, 1 - image.width, 0);
    return [...pen.getImageData(0, 0, 1, 1).data.slice(0, 3)];
  }, bytes.toString('base64'));
