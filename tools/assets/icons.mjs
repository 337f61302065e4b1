import {ANDROID_RESOURCES, rasterizeSvg, readText, writePng} from './files.mjs';

const IOS_ASSETS = 'ios/Loopin/Images.xcassets';
const WATCHOS_ASSETS = 'ios/LoopinWatch/Assets.xcassets';
const WEAR_RESOURCES = 'android/wear/src/main/res';
const ARTWORK_SIZE = 96;
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

function rasterizeIcon(svg, sizePixels) {
  return rasterizeSvg(svg, sizePixels / ARTWORK_SIZE);
}

/**
 * Returns the icon's pin in white with the loop cut out, for icons that the
 * system tints. `margin` is added around the artwork, in its own units.
 */
function createSilhouette(iconSvg, margin) {
  const [pin, loop] = iconSvg.match(/<path[^>]*>/g);
  const side = ARTWORK_SIZE + 2 * margin;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${ARTWORK_SIZE}" height="${ARTWORK_SIZE}" viewBox="${-margin} ${-margin} ${side} ${side}" fill="none">
    <mask id="pin">${pin}${loop.replace(/stroke="[^"]*"/, 'stroke="black"')}</mask>
    <rect width="${ARTWORK_SIZE}" height="${ARTWORK_SIZE}" fill="white" mask="url(#pin)"/>
  </svg>`;
}

async function writeIosIcons(iconSvg) {
  // iOS rounds the corners itself, and the App Store refuses an alpha channel.
  const squareSvg = iconSvg.replace(/ rx="\d+"/, '');
  for (const assetCatalog of [IOS_ASSETS, WATCHOS_ASSETS]) {
    await writePng(
      rasterizeIcon(squareSvg, 1024).removeAlpha(),
      `${assetCatalog}/AppIcon.appiconset/AppIcon.png`,
    );
  }
  for (const scale of [2, 3]) {
    await writePng(
      rasterizeSvg(iconSvg, scale),
      `${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
    );
  }
}

async function writeAndroidIcons(iconSvg) {
  // A launcher shows the middle 72 dp of an adaptive icon's 108.
  const foregroundSvg = createSilhouette(iconSvg, ARTWORK_SIZE / 4);
  const notificationSvg = createSilhouette(iconSvg, -10);
  await writePng(
    rasterizeIcon(foregroundSvg, 108 * ANDROID_SCALES.xhdpi),
    `${WEAR_RESOURCES}/mipmap-xhdpi/ic_launcher_foreground.png`,
  );
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writePng(
      rasterizeIcon(iconSvg, 48 * scale),
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
    );
    await writePng(
      rasterizeIcon(foregroundSvg, 108 * scale),
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
    );
    await writePng(
      rasterizeIcon(notificationSvg, 24 * scale),
      `${ANDROID_RESOURCES}/drawable-${density}/ic_notification.png`,
    );
  }
}

export async function writeIcons() {
  const iconSvg = await readText('src/assets/icons/ic_app.svg');
  await writeIosIcons(iconSvg);
  await writeAndroidIcons(iconSvg);
}
