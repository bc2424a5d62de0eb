import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { brandMark } from '../lib/theme/brandMark';
import { palettes } from '../lib/theme/palettes';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');
/** Keeps the drop inside the safe zone of an adaptive icon, the central 66 of 108 units. */
const ADAPTIVE_ICON_SCALE = 0.66;
const { brand, brandGradientEnd, onBrand } = palettes.light;

interface BrandAsset {
  fileName: string;
  sizePx: number;
  artwork: string;
  /** The App Store refuses an icon with an alpha channel. */
  isOpaque?: boolean;
}

/** The veins are masked out, so the drop also works as a single-colour silhouette. */
function drawDrop(scale: number): string {
  return `
    <mask id="drop" maskUnits="userSpaceOnUse" x="0" y="0" width="100" height="100">
      <path d="${brandMark.dropPath}" fill="white"/>
      <path d="${brandMark.veinPath}" fill="none" stroke="black" stroke-width="${brandMark.veinWidth}" stroke-linecap="round"/>
    </mask>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <rect width="100" height="100" fill="${onBrand}" mask="url(#drop)"/>
    </g>`;
}

function drawBackground(cornerRadius: number): string {
  return `
    <linearGradient id="background" x2="1" y2="1">
      <stop stop-color="${brandGradientEnd}"/><stop offset="1" stop-color="${brand}"/>
    </linearGradient>
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#background)"/>`;
}

const BRAND_ASSETS: BrandAsset[] = [
  {
    fileName: 'icon.png',
    sizePx: 1024,
    artwork: drawBackground(0) + drawDrop(0.95),
    isOpaque: true,
  },
  { fileName: 'android-icon-foreground.png', sizePx: 1024, artwork: drawDrop(ADAPTIVE_ICON_SCALE) },
  { fileName: 'android-icon-monochrome.png', sizePx: 1024, artwork: drawDrop(ADAPTIVE_ICON_SCALE) },
  {
    fileName: 'splash-icon.png',
    sizePx: 1024,
    artwork: drawBackground(brandMark.cornerRadius) + drawDrop(1),
  },
  { fileName: 'notification-icon.png', sizePx: 96, artwork: drawDrop(1.3) },
];

async function generateBrandAssets(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const { fileName, sizePx, artwork, isOpaque } of BRAND_ASSETS) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100">${artwork}</svg>`;
    const image = sharp(Buffer.from(svg));
    await (isOpaque ? image.removeAlpha() : image)
      .png({ compressionLevel: 9 })
      .toFile(path.join(OUTPUT_DIRECTORY, fileName));
    console.log(`Wrote assets/${fileName}`);
  }
}

void generateBrandAssets();
