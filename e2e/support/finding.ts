import type {Locator, Page} from '@playwright/test';

export function getGoNowButton(page: Page): Locator {
  return page.getByRole('button', {name: /^Go Now/});
}

export function getGoNowSheet(page: Page): Locator {
  return page.getByRole('dialog', {name: /^Go to/});
}

export function getMarker(page: Page, name: string | RegExp): Locator {
  return page.getByTestId('map').getByRole('button', {name});
}

export interface GpxFile {
  name: string;
  text: string;
}

export function buildGpxFile(
  trackName: string,
  points: {lat: number; lng: number}[],
): GpxFile {
  const trackPoints = points
    .map(({lat, lng}) => `<trkpt lat="${lat}" lon="${lng}"/>`)
    .join('');
  return {
    name: 'route.gpx',
    text: `<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1"><trk><name>${trackName}</name><trkseg>${trackPoints}</trkseg></trk></gpx>`,
  };
}

/** From the empty route screen, picks `file`, or the preview's sample run. */
export async function importTrack(page: Page, file?: GpxFile): Promise<void> {
  await page.getByRole('button', {name: 'Choose a GPX file'}).click();
  if (file === undefined) {
    await page.getByRole('button', {name: 'Sample run in Helsinki'}).click();
    return;
  }
  await page.getByLabel('Choose a file…').setInputFiles({
    name: file.name,
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(file.text),
  });
}
