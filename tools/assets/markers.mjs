import {ANDROID_RESOURCES, rasterizeSvg, readText, writePng} from './files.mjs';

const XXXHDPI_SCALE = 4;
const MIN_TOUCH_TARGET_DP = 48;

/** A marker's bitmap is also its touch target. */
async function padToTouchTarget(image) {
  const {width} = await image.metadata();
  const padding = (MIN_TOUCH_TARGET_DP * XXXHDPI_SCALE - width) / 2;
  return image.extend({
    top: padding,
    right: padding,
    bottom: padding,
    left: padding,
    background: 'transparent',
  });
}

export async function writeMarkers() {
  const themes = JSON.parse(await readText('src/theme/palettes.json'));
  const pinTokens = JSON.parse(
    await readText('src/assets/pins/pinColors.json'),
  );

  for (const [name, token] of Object.entries(pinTokens)) {
    const svg = await readText(`src/assets/pins/ic_pin_${name}.svg`);
    for (const [colorScheme, colors] of Object.entries(themes)) {
      const coloredSvg = svg.replaceAll('currentColor', colors[token]);
      await writePng(
        await padToTouchTarget(rasterizeSvg(coloredSvg, XXXHDPI_SCALE)),
        `${ANDROID_RESOURCES}/drawable-xxxhdpi/marker_${name}_${colorScheme}.png`,
      );
    }
  }
}
