import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';

import {XMLValidator} from 'fast-xml-parser';

export function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

export function readJson(filePath) {
  return JSON.parse(readText(filePath));
}

/** Lists the files that match git pathspecs, without build output. */
export function listFiles(...pathspecs) {
  const output = execFileSync(
    'git',
    ['ls-files', '--cached', '--others', '--exclude-standard', ...pathspecs],
    {encoding: 'utf8'},
  );
  const files = output.split('\n').filter(existsSync);
  assert.notEqual(files.length, 0, `no file matches ${pathspecs.join(' ')}`);
  return files;
}

export function assertWellFormedXml(filePath) {
  const {err} = XMLValidator.validate(readText(filePath));
  assert.equal(err, undefined, `${filePath}:${err?.line}: ${err?.msg}`);
}

export function assertFilesExist(filePaths) {
  assert.deepEqual(
    filePaths.filter(filePath => !existsSync(filePath)),
    [],
  );
}

export function listFontFileNames() {
  return Object.values(readJson('src/theme/fonts.json')).map(
    name => `${name}.otf`,
  );
}
