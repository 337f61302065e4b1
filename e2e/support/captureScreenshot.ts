import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';

import type {Page} from '@playwright/test';

const FRAME_INTERVAL_MS = 300;
const MAX_FRAME_COUNT = 8;

/** Saves the first frame that equals the one before it, or the last if a spinner runs. */
export async function captureScreenshot(
  page: Page,
  filePath: string,
): Promise<void> {
  await page.mouse.move(0, 0);
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every(image => image.complete),
  );
  let frame = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const previousFrame = frame;
    frame = await page.screenshot();
    if (frame.equals(previousFrame)) {
      break;
    }
  }
  await mkdir(path.dirname(filePath), {recursive: true});
  await writeFile(filePath, frame);
}
