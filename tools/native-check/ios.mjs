import assert from 'node:assert/strict';
import path from 'node:path';
import {describe, test} from 'node:test';

import {parse as parseProject} from '@bacons/xcode/json';
import plist from 'plist';

import {
  assertFilesExist,
  assertWellFormedXml,
  listFiles,
  listFontFileNames,
  readJson,
  readText,
} from './files.mjs';

const projectText = readText('ios/Loopin.xcodeproj/project.pbxproj');
const {objects, rootObject} = parseProject(projectText);

/** Returns `[id, path]` for each file under a group, except what `pod install` creates. */
function listFileReferences(id, parentDirectory) {
  const {sourceTree, path: relativePath = '', children} = objects[id];
  const directory = {'<group>': parentDirectory, SOURCE_ROOT: 'ios'}[
    sourceTree
  ];
  if (directory === undefined || relativePath === 'Pods') {
    return [];
  }
  const fullPath = path.join(directory, relativePath);
  return children
    ? children.flatMap(child => listFileReferences(child, fullPath))
    : [[id, fullPath]];
}

const pathsById = new Map(
  listFileReferences(objects[rootObject].mainGroup, 'ios'),
);

function listObjects(isa) {
  return Object.values(objects).filter(object => object.isa === isa);
}

function listBuiltPaths(phaseType) {
  return listObjects(phaseType)
    .flatMap(phase => phase.files)
    .map(buildFileId => pathsById.get(objects[buildFileId].fileRef));
}

describe('Xcode project', () => {
  test('every object id is defined', () => {
    const ids = projectText.match(/\b[0-9A-F]{24}\b/g);

    assert.deepEqual(
      ids.filter(id => !(id in objects)),
      [],
    );
  });

  test('every file reference exists', () => {
    assertFilesExist([...pathsById.values()]);
  });

  test("every target's Info.plist exists", () => {
    assertFilesExist(
      listObjects('XCBuildConfiguration')
        .flatMap(({buildSettings}) => buildSettings.INFOPLIST_FILE ?? [])
        .map(filePath => path.join('ios', filePath)),
    );
  });

  test("every Swift file of the apps is in a target's sources", () => {
    const sources = listBuiltPaths('PBXSourcesBuildPhase');
    const files = listFiles('ios/Loopin/*.swift', 'ios/LoopinWatch/*.swift');

    assert.deepEqual(
      files.filter(file => !sources.includes(file)),
      [],
    );
  });

  test('tiles, fonts and the privacy manifest are resources', () => {
    const resources = listBuiltPaths('PBXResourcesBuildPhase').map(filePath =>
      path.basename(filePath),
    );
    const expected = ['tiles', 'PrivacyInfo.xcprivacy', ...listFontFileNames()];

    assert.deepEqual(
      expected.filter(name => !resources.includes(name)),
      [],
    );
  });

  test('schemes refer to existing targets', () => {
    const targetIds = listFiles('ios/*.xcscheme').flatMap(file =>
      readText(file).match(/(?<=BlueprintIdentifier = ")\w+/g),
    );

    assert.deepEqual(
      targetIds.filter(id => !(id in objects)),
      [],
    );
  });
});

describe('iOS resources', () => {
  const info = plist.parse(readText('ios/Loopin/Info.plist'));

  test('property lists and schemes are well formed', () => {
    listFiles('ios/*.plist', 'ios/*.xcprivacy', 'ios/*.xcscheme').forEach(
      assertWellFormedXml,
    );
  });

  test('every image of an asset catalog exists', () => {
    assertFilesExist(
      listFiles('ios/*.xcassets/*Contents.json').flatMap(file =>
        (readJson(file).images ?? []).map(image =>
          path.join(path.dirname(file), image.filename),
        ),
      ),
    );
  });

  test("the theme's fonts are registered", () => {
    assert.deepEqual(info.UIAppFonts, listFontFileNames());
  });

  test('the location prompt has a text', () => {
    assert.match(info.NSLocationWhenInUseUsageDescription, /\w/);
  });

  test('App Transport Security is on', () => {
    assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  });
});
