import assert from 'node:assert/strict';
import path from 'node:path';
import {describe, test} from 'node:test';

import {
  assertFilesExist,
  assertWellFormedXml,
  listFiles,
  listFontFileNames,
  readJson,
  readText,
} from './files.mjs';

function findMatches(filePaths, pattern) {
  return filePaths.flatMap(file => [...readText(file).matchAll(pattern)]);
}

/** Returns names such as `mipmap/ic_launcher` and `color/primary`. */
function listResources(moduleDirectory) {
  const files = listFiles(`${moduleDirectory}/src/main/res`);
  const valueFiles = files.filter(file => file.includes('/res/values'));
  return [
    ...files.map(file => {
      const [type] = path.basename(path.dirname(file)).split('-');
      return `${type}/${path.parse(file).name}`;
    }),
    ...findMatches(valueFiles, /(\w+)\s+name="([^"]+)"/g).map(
      ([, type, name]) => `${type}/${name}`,
    ),
  ];
}

for (const moduleDirectory of ['android/app', 'android/wear']) {
  describe(moduleDirectory, () => {
    const xmlFiles = listFiles(`${moduleDirectory}/src/*.xml`);
    const manifestPath = `${moduleDirectory}/src/main/AndroidManifest.xml`;

    test('manifests and resources are well formed', () => {
      xmlFiles.forEach(assertWellFormedXml);
    });

    test('every resource that XML refers to exists', () => {
      const resources = listResources(moduleDirectory);
      const missing = findMatches(xmlFiles, /[">]@(\w+\/[\w.]+)/g)
        .map(([, reference]) => reference)
        .filter(reference => !resources.includes(reference));

      assert.deepEqual(missing, []);
    });

    test('every class that the manifest names exists', () => {
      const classNames = listFiles(`${moduleDirectory}/src/*.kt`).map(
        file => path.parse(file).name,
      );
      const missing = findMatches([manifestPath], /android:name="\.([\w.]+)"/g)
        .map(([, name]) => name.split('.').at(-1))
        .filter(name => !classNames.includes(name));

      assert.deepEqual(missing, []);
    });

    test('the release manifest allows no backup and no cleartext', () => {
      const manifest = readText(manifestPath);

      assert.match(manifest, /android:allowBackup="false"/);
      assert.doesNotMatch(manifest, /android:usesCleartextTraffic="true"/);
    });
  });
}

describe('Android build', () => {
  test('every path that a Gradle script reads exists', () => {
    const paths = findMatches(
      listFiles('android/*.gradle'),
      /rootProject\.file\("([^"]+)"\)/g,
    ).map(([, filePath]) => path.join('android', filePath));

    assertFilesExist(paths);
  });

  test("the theme's fonts are bundled", () => {
    const bundledFonts = readText('android/app/build.gradle').match(
      /[\w-]+\.otf/g,
    );

    assert.deepEqual(bundledFonts, listFontFileNames());
  });

  test('every pin has a marker in both themes', () => {
    const names = Object.keys(readJson('src/assets/pins/pinColors.json'));

    assertFilesExist(
      names.flatMap(name =>
        ['light', 'dark'].map(
          theme =>
            `android/app/src/main/res/drawable-xxxhdpi/marker_${name}_${theme}.png`,
        ),
      ),
    );
  });
});
