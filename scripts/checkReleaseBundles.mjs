// Builds each platform's release bundle, compiles it to Hermes bytecode, and
// checks that no development or test module is in it.
import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const HERMESC_DIRECTORIES = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
const FORBIDDEN_MODULE_PATTERN =
  /^(dev|test|e2e|node_modules\/(leaflet|react-dom|react-native-web))\/|^src\/.*\.test\./;

function runCommand(command, args) {
  execFileSync(command, args, {stdio: ['ignore', 'ignore', 'inherit']});
}

function checkBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);

  if (!readFileSync(bundlePath, 'utf8').includes('--color-background')) {
    throw new Error(`the ${platform} bundle lacks the styles of global.css`);
  }

  const modulePaths = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  ).sources.map(source => path.relative('.', source).replaceAll(path.sep, '/'));
  if (!modulePaths.includes('src/App.tsx')) {
    throw new Error(`the ${platform} source map does not list src/App.tsx`);
  }
  const forbiddenPaths = modulePaths.filter(modulePath =>
    FORBIDDEN_MODULE_PATTERN.test(modulePath),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `the ${platform} bundle contains ${forbiddenPaths.join(', ')}`,
    );
  }
  const megabytes = (statSync(`${bundlePath}.hbc`).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${modulePaths.length} modules, ${megabytes} MB of Hermes bytecode`,
  );
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'loopin-release-'));
try {
  checkBundle('ios', outputDirectory);
  checkBundle('android', outputDirectory);
} finally {
  rmSync(outputDirectory, {recursive: true});
}
