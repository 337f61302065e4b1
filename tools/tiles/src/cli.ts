import path from 'node:path';
import {fileURLToPath} from 'node:url';

import {program} from 'commander';

import {parseBounds} from './bounds';
import {buildTiles} from './buildTiles';
import {readHeaderBounds} from './extract';

const APP_TILE_DIRECTORY = fileURLToPath(
  new URL('../../../src/assets/tiles', import.meta.url),
);

/** `npm run` changes to the package's directory and records the caller's in INIT_CWD. */
function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

program
  .name('npm run build --')
  .description('Render the bundled map tiles. Needs the osmium command.')
  .argument(
    '<extract>',
    'OpenStreetMap extract (.osm.pbf)',
    resolveArgumentPath,
  )
  .option(
    '--bounds <west,south,east,north>',
    "region in degrees (default: the extract's bounding box)",
  )
  .option(
    '--output <directory>',
    'directory whose light/, dark/ and manifest.json are replaced',
    resolveArgumentPath,
    APP_TILE_DIRECTORY,
  )
  .action((extractPath: string, options: {bounds?: string; output: string}) =>
    buildTiles(
      extractPath,
      options.bounds
        ? parseBounds(options.bounds)
        : readHeaderBounds(extractPath),
      options.output,
    ),
  );

await program
  .parseAsync()
  .catch((error: Error) => program.error(`error: ${error.message.trim()}`));
