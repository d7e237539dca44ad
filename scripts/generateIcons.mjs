// Writes the launcher, notification and splash images of both native projects from assets/logo.svg.
import { DOMParser } from '@xmldom/xmldom';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/Sobra/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];

const logo = new DOMParser().parseFromString(readFileSync('assets/logo.svg', 'utf8'), 'text/xml');
const [tile, letter, dot] = ['rect', 'path', 'circle'].map(
  tagName => logo.getElementsByTagName(tagName)[0],
);

function replaceColor(shape, color) {
  return String(shape).replace(/#[\dA-F]{3,6}/i, color);
}

const FULL_LOGO = `${tile}${letter}${dot}`;
const SYMBOL = `${letter}${dot}`;
const SYMBOL_ON_DARK = `${replaceColor(letter, '#FFFFFF')}${dot}`;
const WHITE_SYMBOL = replaceColor(letter, '#FFFFFF') + replaceColor(dot, '#FFFFFF');

/** Sizes are in dp. `logoSize` is the side of the logo's tile, whether or not `shapes` has the tile. */
const ANDROID_IMAGES = [
  // Android 7 has no adaptive icons.
  { type: 'mipmap', name: 'ic_launcher', shapes: FULL_LOGO, canvasSize: 48, logoSize: 44 },
  // The launcher masks all but the central 72 dp.
  {
    type: 'drawable',
    name: 'ic_launcher_foreground',
    shapes: SYMBOL,
    canvasSize: 108,
    logoSize: 72,
  },
  { type: 'drawable', name: 'ic_notification', shapes: WHITE_SYMBOL, canvasSize: 24, logoSize: 36 },
  // The logo has the size that `BrandCover` gives it.
  { type: 'drawable', name: 'splash_logo', shapes: FULL_LOGO, canvasSize: 288, logoSize: 96 },
];

/** The App Store rejects a default icon with an alpha channel; iOS draws the background of the dark one. */
const IOS_ICONS = [
  { name: 'AppIcon', shapes: SYMBOL, background: '#FFFFFF' },
  { name: 'AppIcon-dark', shapes: SYMBOL_ON_DARK },
  { name: 'AppIcon-tinted', shapes: WHITE_SYMBOL, background: '#000000' },
];

async function writeImage(
  outputPath,
  { shapes, canvasSize, logoSize = canvasSize, scale = 1, background },
) {
  const offset = (canvasSize - logoSize) / 2;
  const pixelSize = canvasSize * scale;
  const logoViewBox = logo.documentElement.getAttribute('viewBox');
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${canvasSize} ${canvasSize}">
      <svg x="${offset}" y="${offset}" width="${logoSize}" height="${logoSize}" viewBox="${logoViewBox}">${shapes}</svg>
    </svg>`;

  mkdirSync(path.dirname(outputPath), { recursive: true });
  await sharp(Buffer.from(svg))
    .flatten(background ? { background } : false)
    .png({ compressionLevel: 9 })
    .toFile(outputPath);
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  for (const { type, name, ...image } of ANDROID_IMAGES) {
    const outputPath = `${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`;
    await writeImage(outputPath, { ...image, scale });
  }
}
for (const { name, ...icon } of IOS_ICONS) {
  const outputPath = `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/${name}.png`;
  await writeImage(outputPath, { ...icon, canvasSize: 1024 });
}
for (const scale of IOS_SCALES) {
  const outputPath = `${IOS_ASSET_DIRECTORY}/SplashLogo.imageset/SplashLogo@${scale}x.png`;
  await writeImage(outputPath, { shapes: FULL_LOGO, canvasSize: 96, scale });
}
