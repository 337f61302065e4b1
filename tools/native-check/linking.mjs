import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {existsSync, mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {describe, test} from 'node:test';

import reactNativeConfig from '../../react-native.config.js';
import {readJson} from './files.mjs';

const {dependencies, codegenConfig} = readJson('package.json');

const nativeLibraries = Object.keys(dependencies).filter(name =>
  existsSync(`node_modules/${name}/android`),
);

function runReactNative(...args) {
  return execFileSync('npx', ['react-native', ...args], {encoding: 'utf8'});
}

describe('native libraries', () => {
  test('each is autolinked on both platforms, unless turned off', () => {
    const config = JSON.parse(runReactNative('config'));

    const unlinked = nativeLibraries.filter(name => {
      const linked = config.dependencies[name]?.platforms ?? {};
      const overrides = reactNativeConfig.dependencies[name]?.platforms ?? {};
      return ['android', 'ios'].some(
        platform => !linked[platform] && overrides[platform] !== null,
      );
    });
    assert.deepEqual(unlinked, []);
  });

  test("codegen covers their specs and the app's own", context => {
    const outputDirectory = mkdtempSync(path.join(tmpdir(), 'loopin-codegen-'));
    context.after(() => rmSync(outputDirectory, {recursive: true}));
    const specNames = nativeLibraries
      .map(name => readJson(`node_modules/${name}/package.json`).codegenConfig)
      .filter(config => config && !config.includesGeneratedCode)
      .map(config => config.name);

    runReactNative(
      'codegen',
      '--platform=all',
      '--outputPath',
      outputDirectory,
    );

    const files = readdirSync(outputDirectory, {recursive: true});
    const missing = [codegenConfig.name, ...specNames].filter(
      name => !files.some(file => file.includes(name)),
    );
    assert.deepEqual(missing, []);
  });
});
