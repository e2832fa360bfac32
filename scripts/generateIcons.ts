import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {chromium, type Page} from '@playwright/test';
import {PNG} from 'pngjs';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const LOGO_PATH = path.join(ROOT_DIRECTORY, 'src/assets/logo.svg');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Houselights/Images.xcassets';
const PNG_COLOR_TYPE_RGB = 2;

/** A rendering of the logo, which is a 100-unit tile with a glyph on it. */
interface Variant {
  viewBox: string;
  css: string;
  isOpaque?: boolean;
}

interface Icon {
  filePath: string;
  pixelSize: number;
  variant: Variant;
}

interface ImageSet {
  directory: string;
  variant: Variant;
  slots: {idiom: string; pointSize: number; scale: number}[];
}

const GLYPH_CSS = 'rect {display: none}';
// Android tints by alpha, so the note head must be transparent to stay visible.
const SILHOUETTE_CSS = `${GLYPH_CSS} circle {fill: none} svg {filter: brightness(0) invert(1)}`;
// Keeps the glyph inside the 66 dp safe zone of a 108 dp adaptive icon layer.
const ADAPTIVE_VIEW_BOX = '-32 -30 164 164';

const ROUNDED: Variant = {viewBox: '0 0 100 100', css: ''};
// The App Store rejects an icon that has an alpha channel.
const SQUARE: Variant = {...ROUNDED, css: 'rect {rx: 0}', isOpaque: true};
const FOREGROUND: Variant = {viewBox: ADAPTIVE_VIEW_BOX, css: GLYPH_CSS};
const MONOCHROME: Variant = {viewBox: ADAPTIVE_VIEW_BOX, css: SILHOUETTE_CSS};
const NOTIFICATION: Variant = {viewBox: '9 13 80 80', css: SILHOUETTE_CSS};

const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const ANDROID_IMAGES = [
  {type: 'mipmap', name: 'ic_launcher', dp: 48, variant: ROUNDED},
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    dp: 108,
    variant: FOREGROUND,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    dp: 108,
    variant: MONOCHROME,
  },
  {type: 'drawable', name: 'ic_notification', dp: 24, variant: NOTIFICATION},
  {type: 'drawable', name: 'launch_logo', dp: 120, variant: ROUNDED},
];

const createSlots = (
  idiom: string,
  pointSizes: number[],
  scales: number[],
): ImageSet['slots'] =>
  pointSizes.flatMap(pointSize =>
    scales.map(scale => ({idiom, pointSize, scale})),
  );

const IOS_IMAGE_SETS: ImageSet[] = [
  {
    directory: `${IOS_ASSETS}/AppIcon.appiconset`,
    variant: SQUARE,
    slots: [
      ...createSlots('iphone', [20, 29, 40, 60], [2, 3]),
      ...createSlots('ipad', [20, 29, 40], [1, 2]),
      ...createSlots('ipad', [76, 83.5], [2]),
      ...createSlots('ios-marketing', [1024], [1]),
    ],
  },
  {
    directory: `${IOS_ASSETS}/LaunchLogo.imageset`,
    variant: ROUNDED,
    slots: createSlots('universal', [120], [1, 2, 3]),
  },
];

const writeProjectFile = (filePath: string, content: Buffer | string): void => {
  const absolutePath = path.join(ROOT_DIRECTORY, filePath);
  mkdirSync(path.dirname(absolutePath), {recursive: true});
  writeFileSync(absolutePath, content);
};

const writeIcon = async (
  page: Page,
  {filePath, pixelSize, variant}: Icon,
): Promise<void> => {
  const svg = readFileSync(LOGO_PATH, 'utf8').replace(
    /viewBox="[^"]*"/,
    `viewBox="${variant.viewBox}"`,
  );
  await page.setViewportSize({width: pixelSize, height: pixelSize});
  await page.setContent(
    `<style>svg {position: fixed; inset: 0; width: 100%; height: 100%} ${variant.css}</style>${svg}`,
  );
  const image = PNG.sync.read(await page.screenshot({omitBackground: true}));
  writeProjectFile(
    filePath,
    PNG.sync.write(
      image,
      variant.isOpaque ? {colorType: PNG_COLOR_TYPE_RGB} : {},
    ),
  );
};

const writeAndroidImages = async (page: Page): Promise<void> => {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    for (const {type, name, dp, variant} of ANDROID_IMAGES) {
      const filePath = `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`;
      await writeIcon(page, {filePath, pixelSize: dp * scale, variant});
    }
  }
};

const writeImageSet = async (
  page: Page,
  {directory, variant, slots}: ImageSet,
): Promise<void> => {
  const isAppIcon = directory.endsWith('.appiconset');
  const images = [];
  for (const {idiom, pointSize, scale} of slots) {
    const pixelSize = pointSize * scale;
    const filename = `logo-${pixelSize}.png`;
    const filePath = `${directory}/${filename}`;
    await writeIcon(page, {filePath, pixelSize, variant});
    const size = isAppIcon ? `${pointSize}x${pointSize}` : undefined;
    images.push({filename, idiom, scale: `${scale}x`, size});
  }
  const contents = {images, info: {author: 'xcode', version: 1}};
  writeProjectFile(
    `${directory}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
};

const generateIcons = async (): Promise<void> => {
  const browser = await chromium.launch({
    executablePath: execFileSync('which', ['chromium']).toString().trim(),
  });
  try {
    const page = await browser.newPage();
    await writeAndroidImages(page);
    for (const imageSet of IOS_IMAGE_SETS) {
      await writeImageSet(page, imageSet);
    }
  } finally {
    await browser.close();
  }
};

generateIcons().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
