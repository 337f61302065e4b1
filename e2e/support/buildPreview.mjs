import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import Metro from 'metro';

import {buildStylesheet} from '../../dev/server/buildStylesheet.mjs';
import {previewMetroConfig} from '../../dev/server/metroConfig.mjs';

const ENTRY_POINTS = ['dev/index', 'dev/panel/index'];

/** Global setup: builds the preview once, for all workers, and returns the teardown. */
export default async function buildPreview() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'loopin-preview-'));

  async function writeOutput(filename, content) {
    const filePath = path.join(outputDirectory, filename);
    await mkdir(path.dirname(filePath), {recursive: true});
    await writeFile(filePath, content);
  }

  for (const entryPoint of ENTRY_POINTS) {
    // A development build, so that React's warnings fail the tests.
    const {code} = await Metro.runBuild(previewMetroConfig, {
      entry: `${entryPoint}.tsx`,
      platform: 'web',
      dev: true,
      minify: false,
    });
    await writeOutput(`${entryPoint}.bundle`, code);
  }
  await writeOutput('preview/app.css', await buildStylesheet());

  process.env.PREVIEW_BUILD_DIRECTORY = outputDirectory;
  return () => rm(outputDirectory, {recursive: true});
}
