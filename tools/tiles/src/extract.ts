import {execFileSync} from 'node:child_process';
import {open} from 'node:fs/promises';
import path from 'node:path';

import {parseBounds} from './bounds';
import {recoverClippedWay} from './clippedWays';
import type {Bounds, OsmFeature} from './types';

function runOsmium(...args: string[]): string {
  return execFileSync('osmium', args, {encoding: 'utf8', stdio: 'pipe'});
}

export function readHeaderBounds(extractPath: string): Bounds {
  const box = runOsmium('fileinfo', '--get=header.boxes', extractPath).trim();
  if (box === '') {
    throw new Error(`${extractPath} has no bounding box; pass --bounds`);
  }
  return parseBounds(box.slice(1, box.indexOf(')')));
}

async function* readLines(filePath: string): AsyncGenerator<string> {
  const file = await open(filePath);
  yield* file.readLines();
}

export async function readFeatures(
  extractPath: string,
  bounds: Bounds,
  workDirectory: string,
): Promise<OsmFeature[]> {
  const featuresPath = path.join(workDirectory, 'features.geojsonseq');
  const waysPath = path.join(workDirectory, 'ways.opl');
  runOsmium(
    'export',
    '--format-option=print_record_separator=false',
    `--output=${featuresPath}`,
    extractPath,
  );
  runOsmium(
    'add-locations-to-ways',
    '--ignore-missing-nodes',
    '--output-format=opl,add_metadata=false',
    `--output=${waysPath}`,
    extractPath,
  );

  const features: OsmFeature[] = [];
  for await (const line of readLines(featuresPath)) {
    features.push(JSON.parse(line));
  }
  for await (const line of readLines(waysPath)) {
    if (line.startsWith('w')) {
      features.push(...recoverClippedWay(line, bounds));
    }
  }
  return features;
}
