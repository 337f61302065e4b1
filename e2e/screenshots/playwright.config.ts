import {defineConfig} from '@playwright/test';

import {BASE_CONFIG} from '../support/baseConfig';
import type {TestOptions} from '../support/fixtures';

const VIEWPORTS = [
  {width: 390, height: 844},
  {width: 320, height: 568},
];

export default defineConfig<TestOptions>(BASE_CONFIG, {
  use: {seed: 'sample', deviceScaleFactor: 2},
  projects: [
    ...(['light', 'dark'] as const).flatMap(colorScheme =>
      VIEWPORTS.map(viewport => ({
        name: `${colorScheme}-${viewport.width}`,
        use: {colorScheme, viewport},
      })),
    ),
    {name: 'large-text-390', use: {fontScale: 2}},
  ],
});
