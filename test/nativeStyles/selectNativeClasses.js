import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {cssToReactNativeRuntime} from 'react-native-css-interop/dist/css-to-rn';

function compileCss(words, platform) {
  const directory = mkdtempSync(path.join(tmpdir(), 'loopin-classes-'));
  const contentPath = path.join(directory, 'classes.txt');
  writeFileSync(contentPath, words.join('\n'));
  try {
    return execFileSync(
      process.execPath,
      [
        require.resolve('tailwindcss/lib/cli.js'),
        '--no-autoprefixer',
        '--input',
        'global.css',
        '--content',
        contentPath,
      ],
      {
        env: {...process.env, NATIVEWIND_OS: platform},
        encoding: 'utf8',
        stdio: 'pipe',
      },
    );
  } finally {
    rmSync(directory, {recursive: true});
  }
}

/** Returns what NativeWind's Metro plugin hands to its runtime for `words`. */
export function compileNativeStyles(words, platform) {
  return cssToReactNativeRuntime(compileCss(words, platform), {inlineRem: 16});
}

/** Returns the `words` that NativeWind compiles to a style, with no part dropped. */
export function selectNativeClasses(words, platform) {
  const {rules} = compileNativeStyles(words, platform);
  return new Set(
    words.filter(
      word => Object.hasOwn(rules, word) && !rules[word].warnings?.length,
    ),
  );
}
