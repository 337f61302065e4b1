import {mkdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

import sharp from 'sharp';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const SVG_DOTS_PER_INCH = 72;

export const ANDROID_RESOURCES = 'android/app/src/main/res';

export function readText(filePath) {
  return readFile(path.join(ROOT_DIRECTORY, filePath), 'utf8');
}

export function rasterizeSvg(svg, scale) {
  return sharp(Buffer.from(svg), {density: SVG_DOTS_PER_INCH * scale});
}

export async function writePng(image, filePath) {
  const absolutePath = path.join(ROOT_DIRECTORY, filePath);
  await mkdir(path.dirname(absolutePath), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(absolutePath);
  console.log(filePath);
}
