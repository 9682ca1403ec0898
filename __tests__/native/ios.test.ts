/** @jest-environment node */
import {
  PBXCopyFilesBuildPhase,
  PBXFileReference,
  PBXNativeTarget,
  XcodeProject,
  type PBXBuildFile,
} from '@bacons/xcode';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { parse as parsePlist } from 'plist';
import {
  findCaptures,
  findXmlElements,
  listFiles,
  listIosFiles,
  readText,
  resolvePath,
} from './projectFiles';
import { findSyntaxErrors, listDeclaredClasses } from './syntaxTrees';

const SCHEME_PATH = 'ios/Holdfast.xcodeproj/xcshareddata/xcschemes/Holdfast.xcscheme';
const TARGET_NAMES = ['Holdfast', 'HoldfastMessages', 'HoldfastWidgets'];

const project = XcodeProject.open(resolvePath('ios/Holdfast.xcodeproj/project.pbxproj'));
const swiftFiles = listIosFiles(/\.swift$/);

function getTarget(name: string) {
  const target = project.rootObject.props.targets.find(({ props }) => props.name === name);
  if (!PBXNativeTarget.is(target)) {
    throw new Error(`project.pbxproj has no native target named ${name}`);
  }
  return target;
}

function getPaths(buildFiles: PBXBuildFile[]) {
  return buildFiles.flatMap(({ props }) =>
    PBXFileReference.is(props.fileRef) ? resolvePath('ios', props.fileRef.getRealPath()) : [],
  );
}

function listSources(targetName: string) {
  return getPaths(getTarget(targetName).getSourcesBuildPhase().props.files);
}

function listSwiftSources(targetName: string) {
  return listSources(targetName).filter(file => file.endsWith('.swift'));
}

function listResources(targetName: string) {
  return getPaths(getTarget(targetName).getResourcesBuildPhase().props.files);
}

function readSettingFile(targetName: string, key: 'INFOPLIST_FILE' | 'CODE_SIGN_ENTITLEMENTS') {
  return readText(`ios/${getTarget(targetName).getDefaultBuildSetting(key)}`);
}

describe('source files', () => {
  it.each(swiftFiles)('%s has no syntax error', file => {
    expect(findSyntaxErrors(file)).toEqual([]);
  });

  it.each(listIosFiles(/\.(plist|entitlements|xcprivacy)$/))('%s is a property list', file => {
    expect(findXmlElements(file, 'plist')).toHaveLength(1);
    expect(() => parsePlist(readText(file))).not.toThrow();
  });

  it('are each compiled by a target', () => {
    const sourceFiles = listIosFiles(/\.(swift|mm)$/).map(file => resolvePath(file));

    expect(new Set(TARGET_NAMES.flatMap(listSources))).toEqual(new Set(sourceFiles));
  });

  it('include exactly the images that the asset catalogs name', () => {
    const namedImages = listIosFiles(/Contents\.json$/).flatMap(file =>
      findCaptures(readText(file), /"filename" ?: "(.+)"/g).map(name =>
        path.join(path.dirname(file), name),
      ),
    );

    expect(new Set(namedImages)).toEqual(new Set(listIosFiles(/\.png$/)));
  });
});

describe.each(TARGET_NAMES)('the target %s', targetName => {
  it('builds only files that exist', () => {
    const files = [...listSources(targetName), ...listResources(targetName)];

    expect(files.filter(file => !existsSync(file))).toEqual([]);
  });

  it('compiles every type of ours that its Swift code uses', () => {
    const sources = listSwiftSources(targetName);
    const code = sources.map(file => readText(file).replace(/^\s*\/\/.*$/gm, '')).join('\n');
    const identifiers = findCaptures(code, /\b([A-Z]\w+)/g);

    const usedTypes = swiftFiles
      .flatMap(listDeclaredClasses)
      .filter(name => identifiers.includes(name));

    expect(new Set(sources.flatMap(listDeclaredClasses))).toEqual(new Set(usedTypes));
  });

  it('takes its version from the project', () => {
    expect(parsePlist(readSettingFile(targetName, 'INFOPLIST_FILE'))).toMatchObject({
      CFBundleShortVersionString: '$(MARKETING_VERSION)',
      CFBundleVersion: '$(CURRENT_PROJECT_VERSION)',
    });
  });

  it('belongs to the App Group', () => {
    expect(parsePlist(readSettingFile(targetName, 'CODE_SIGN_ENTITLEMENTS'))).toMatchObject({
      'com.apple.security.application-groups': ['group.app.holdfast.sos'],
    });
  });
});

describe('the project', () => {
  it.each(['Holdfast', 'HoldfastMessages'])('compiles the class that %s launches', targetName => {
    const infoPlist = readSettingFile(targetName, 'INFOPLIST_FILE');
    const [className] = findCaptures(infoPlist, /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g);

    expect(listSwiftSources(targetName).flatMap(listDeclaredClasses)).toContain(className);
  });

  it('embeds both extensions in the app', () => {
    const embedPhase = getTarget('Holdfast').getBuildPhase(PBXCopyFilesBuildPhase);

    const names = getPaths(embedPhase?.props.files ?? []).map(file => path.basename(file));

    expect(names).toEqual(['HoldfastMessages.appex', 'HoldfastWidgets.appex']);
  });

  it('registers exactly the fonts that it bundles', () => {
    // CocoaPods copies the icon font.
    const iconFonts = listFiles(
      'node_modules/@react-native-vector-icons/material-icons/fonts',
      /\.ttf$/,
    );
    const bundledFonts = [...listResources('Holdfast'), ...iconFonts]
      .filter(file => file.endsWith('.ttf'))
      .map(file => path.basename(file));

    const infoPlist = readSettingFile('Holdfast', 'INFOPLIST_FILE');

    expect(new Set(findCaptures(infoPlist, />(.+\.ttf)</g))).toEqual(new Set(bundledFonts));
  });

  it('has a scheme that names only the app target', () => {
    const identifiers = findXmlElements(SCHEME_PATH, 'BuildableReference').map(reference =>
      reference.getAttribute('BlueprintIdentifier'),
    );

    expect(new Set(identifiers)).toEqual(new Set([getTarget('Holdfast').uuid]));
  });
});
